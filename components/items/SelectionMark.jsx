// The round check mark of a selectable item. It stays visible on any photo.
import { View } from 'react-native';

import { createThemedStyles } from '@/context/ThemeContext';

import { Icon } from '../Icon';

export function SelectionMark({ isSelected, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected, style]}>
      {isSelected && <Icon name="checkmark" size={18} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
