// A bare text input in the theme's colours. Inside a sheet it moves the sheet with the keyboard.
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { StyleSheet, TextInput } from 'react-native';

import { MAX_FONT_SCALE, textStyles } from '@/constants/typography';
import { useCurrentOverlay } from '@/context/OverlayContext';
import { useColors } from '@/context/ThemeContext';

export function AppTextInput({ variant = 'value', style, ...props }) {
  const colors = useColors();
  const Input = useCurrentOverlay() ? BottomSheetTextInput : TextInput;
  // A lineHeight would misalign the text of a single-line input on iOS.
  const { fontFamily, fontSize } = textStyles[variant];
  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, includeFontPadding: false },
});
