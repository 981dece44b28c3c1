// The price input of a card. It shows the formatted price until it is edited.
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppTextInput } from '@/components/fields/AppTextInput';
import { FieldError, useFrameStyle } from '@/components/fields/FieldFrame';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { textStyles } from '@/constants/typography';
import { useItemsState } from '@/context/ItemsStoreContext';
import { useFormatter } from '@/context/LocaleContext';
import { getCurrencyPrefix } from '@/domain/currencies';
import { formatItemPriceInput } from '@/domain/items';
import { useFittedFontSize } from '@/hooks/useFittedFontSize';

const FONT_SIZE_RANGE = { maxFontSize: textStyles.value.fontSize, minFontSize: 7 };

export function CardPriceField({ item, priceEntry, isEditable }) {
  const { t } = useTranslation();
  const { decimalSeparator, formatPercent, formatUnitPrice } = useFormatter();
  const draft = useItemsState((state) => state.priceDrafts[item.id]);
  const isEditing = useItemsState((state) => state.editingItemId === item.id);
  const frameStyle = useFrameStyle(isEditing, draft?.errorCode);
  const inputRef = useRef(null);

  useEffect(() => {
    if (!isEditing) return undefined;
    inputRef.current.focus();
    // This saves when Next moves on, and when recycling unmounts the input without a blur event.
    return () => {
      priceEntry.finishEditing(item.id);
    };
  }, [isEditing, item.id, priceEntry]);

  // Grouped text must not be edited: deleting a digit of "1,980" would leave the fraction "1,98".
  const storedText =
    isEditing || item.price === null
      ? formatItemPriceInput(item, decimalSeparator)
      : formatUnitPrice(item.price, item.currency);
  const text = draft?.text ?? storedText;
  const { fontSize, onLayout } = useFittedFontSize(text, FONT_SIZE_RANGE);

  return (
    <View style={[styles.container, !isEditable && styles.readOnly]}>
      <View style={[styles.box, frameStyle]}>
        <AppText variant="captionStrong" color="textSecondary" isCompact aria-hidden>
          {getCurrencyPrefix(item.currency)}
        </AppText>
        <View style={styles.inputArea} onLayout={onLayout}>
          <AppTextInput
            ref={inputRef}
            aria-label={t('items.priceOf', { name: item.name, currency: item.currency })}
            variant={text === '' ? 'body' : 'value'}
            inputMode="decimal"
            submitBehavior="submit"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            readOnly={!isEditable}
            placeholder={t('items.addPrice')}
            value={text}
            onChangeText={(newText) => priceEntry.changeDraft(item, newText)}
            onFocus={() => priceEntry.startEditing(item.id)}
            onBlur={() => priceEntry.finishEditing(item.id)}
            onSubmitEditing={priceEntry.focusNextUnpriced}
            style={[styles.input, text !== '' && { fontSize }]}
          />
        </View>
      </View>
      <FieldError errorCode={draft?.errorCode} inputText={text} />
      {item.includedTaxPct !== null && item.price !== null && (
        <AppText variant="small" color="textSecondary" style={styles.taxNote}>
          {t('items.includedTax', { percent: formatPercent(item.includedTaxPct) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 10, paddingBottom: 10 },
  readOnly: { pointerEvents: 'none' },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm,
  },
  inputArea: { flex: 1, marginVertical: -2 },
  input: { minHeight: MIN_TOUCH_SIZE },
  taxNote: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
