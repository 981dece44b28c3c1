// A search box with a clear button.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { createThemedStyles } from '@/context/ThemeContext';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { AppTextInput } from './AppTextInput';

export function SearchField({ label, value, onChangeText, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, style]}>
      {isFocused && <View style={styles.focusRing} />}
      <Icon name="search" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        variant="body"
        value={value}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          label={t('common.clearSearch')}
          icon="close-circle"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.inputBackground,
  },
  focusRing: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
}));
