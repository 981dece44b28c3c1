// Filter and suggestion chips.
import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The touch target is taller than the visible pill. */
export function Chip({ label, icon, isSelected, isCompact, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable aria-label={label} aria-selected={isSelected} style={styles.target} {...props}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        <AppText
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          isCompact={isCompact}
          style={styles.label}
        >
          {label}
        </AppText>
        {icon && <Icon name={icon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of the screen. */
export function ChipScroller({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

export function ChipGroup({ children }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 240,
    paddingVertical: 2,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 11,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: 6, paddingHorizontal: spacing.lg },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}));
