// The buttons that float over the bottom right corner of a list.
import { View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function FloatingButtons({ children }) {
  return <View style={useStyles().group}>{children}</View>;
}

export function FloatingButton({ label, icon, showsLabel, isSecondary, onPress }) {
  const styles = useStyles();
  const color = isSecondary ? 'primary' : 'onPrimary';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isSecondary && styles.secondary, showsLabel && styles.extended]}
    >
      <Icon name={icon} size={26} color={color} />
      {showsLabel && (
        <AppText variant="strong" color={color} isCompact>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    gap: spacing.md,
  },
  button: {
    minWidth: 56,
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  secondary: { backgroundColor: colors.primaryContainer },
  extended: { paddingLeft: spacing.lg, paddingRight: 20 },
}));
