// A pill button. While isBusy it shows a spinner and ignores presses.
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'primaryContainer', content: 'primary' },
  danger: { background: 'errorContainer', content: 'error' },
  plain: { content: 'primary' },
  onAccent: { background: 'accentButton', content: 'onAccent' },
  onHeader: { content: 'result' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  isCompact,
  onPress,
  style,
  ...props
}) {
  const colors = useColors();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[content]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={content} />}
      <AppText variant="strong" color={content} isCompact={isCompact} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
