// One choice among a few: options is [{ value, label }].
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant={isSelected ? 'strong' : 'label'}
                color={isSelected ? 'text' : 'textSecondary'}
                isCompact
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.field,
    backgroundColor: colors.inputBackground,
  },
  target: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 11 },
  selected: { backgroundColor: colors.raisedSurface },
}));
