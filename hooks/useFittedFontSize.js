// The font size at which a number fits on one line of a measured view.
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';

// Advance widths of Inter's tabular digits and separators, in em.
const DIGIT_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.3;

function estimateWidthEm(text) {
  const separatorCount = text.replace(/[^.,'’\s()]/g, '').length;
  return (text.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
}

/** Pass onLayout to the text's container. maxFontScale is the text's maxFontSizeMultiplier. */
export function useFittedFontSize(
  text,
  { maxFontSize, minFontSize, maxFontScale = MAX_COMPACT_FONT_SCALE },
) {
  const [width, setWidth] = useState(Infinity);
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  const fittingSize = Math.floor(width / (estimateWidthEm(text) * fontScale));

  // A hidden tab reports a width of 0.
  const onLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);
  return { fontSize: Math.max(minFontSize, Math.min(maxFontSize, fittingSize)), onLayout };
}
