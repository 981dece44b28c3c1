// Text in one of the app's styles and theme colours.
import { StyleSheet, Text } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import { MAX_FONT_SCALE, textStyles } from '@/constants/typography';
import { useColors } from '@/context/ThemeContext';

export function AppText({
  variant = 'body',
  color = 'text',
  isNumeric,
  isCompact,
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[color] }, isNumeric && styles.numeric, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
});
