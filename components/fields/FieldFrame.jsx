// The box of a field: its label inside, a ring on focus and its error beneath.
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { getAmbiguousReadings } from '@/domain/decimalInput';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../AppText';

/** Renders nothing without errorCode. inputText is the text that failed. */
export function FieldError({ errorCode, inputText }) {
  const { t } = useTranslation();
  const params = errorCode === 'ambiguousSeparator' ? getAmbiguousReadings(inputText) : {};
  const message = errorCode && t(`validation.${errorCode}`, params);
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="small" color="error" style={styles.error}>
      {message}
    </AppText>
  );
}

/** Returns the background and the ring of a field's box. */
export function useFrameStyle(isFocused, errorCode) {
  const styles = useStyles();
  return [styles.frame, isFocused && styles.focused, errorCode && styles.invalid];
}

export function FieldFrame({
  Container = Pressable,
  label,
  isFocused,
  errorCode,
  inputText,
  children,
  ...containerProps
}) {
  const styles = useStyles();
  const frameStyle = useFrameStyle(isFocused, errorCode);
  return (
    <View>
      <Container style={[styles.box, frameStyle]} {...containerProps}>
        <AppText variant="small" color="textSecondary" aria-hidden>
          {label}
        </AppText>
        {children}
      </Container>
      <FieldError errorCode={errorCode} inputText={inputText} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 54,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  frame: {
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  error: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
}));
