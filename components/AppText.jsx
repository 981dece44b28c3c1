// Text in one of the app's styles and theme colours.
import { StyleSheet, Text } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import { MAX_FONT_SCALE, textStyles } from '@/constants/typography';
import { useFormatter } from '@/context/LocaleContext';
import { useColors } from '@/context/ThemeContext';

// Chinese glyphs come from the system font, which ignores the weight of a bundled font's file.
const SYSTEM_FONT_VARIANTS = ['title', 'heading', 'strong'];

function getTextStyle(variant, language) {
  if (language !== 'zh-Hant' || !SYSTEM_FONT_VARIANTS.includes(variant)) return textStyles[variant];
  const { fontFamily, ...metrics } = textStyles[variant];
  return { ...metrics, fontWeight: '700' };
}

export function AppText({
  variant = 'body',
  color = 'text',
  isNumeric,
  isCompact,
  style,
  ...props
}) {
  const colors = useColors();
  const { language } = useFormatter();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        getTextStyle(variant, language),
        { color: colors[color] },
        isNumeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
});
