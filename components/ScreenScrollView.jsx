// A screen's scrolling column of cards. It keeps the focused field above the keyboard.
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KEYBOARD_BOTTOM_OFFSET, spacing } from '@/constants/layout';

/** Also serves as a list's renderScrollComponent. */
export function KeyboardScrollView(props) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      {...props}
      keyboardShouldPersistTaps="handled"
    />
  );
}

/** `hasBottomBar` says that a bar below the content already clears the home indicator. */
export function ScreenScrollView({ hasBottomBar, ...props }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (hasBottomBar ? 0 : insets.bottom);
  return (
    <KeyboardScrollView contentContainerStyle={[styles.content, { paddingBottom }]} {...props} />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
