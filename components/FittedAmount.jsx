// A large amount that shrinks to fit its width. Below the smallest size it wraps; it is never cut.
import { StyleSheet, View } from 'react-native';

import { textStyles } from '@/constants/typography';
import { getCurrencyPrefix } from '@/domain/currencies';
import { useFittedFontSize } from '@/hooks/useFittedFontSize';

import { AppText } from './AppText';

const MIN_FONT_SIZE = 13;
const PREFIX_SIZE_RATIO = 0.58;

export function FittedAmount({
  amountText,
  currency,
  maxFontSize = textStyles.result.fontSize,
  align = 'left',
  style,
}) {
  const prefix = getCurrencyPrefix(currency);
  const { fontSize, onLayout } = useFittedFontSize(prefix + amountText, {
    maxFontSize,
    minFontSize: MIN_FONT_SIZE,
  });
  const prefixFontSize = Math.max(fontSize * PREFIX_SIZE_RATIO, MIN_FONT_SIZE);
  return (
    <View onLayout={onLayout} style={[styles.container, style]}>
      <AppText
        variant="result"
        color="onAccent"
        isNumeric
        isCompact
        style={{ fontSize, textAlign: align }}
      >
        <AppText
          variant="result"
          color="onAccent"
          isCompact
          style={{ fontSize: prefixFontSize, letterSpacing: 0.8 }}
        >
          {prefix}
        </AppText>
        {amountText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', justifyContent: 'center' },
});
