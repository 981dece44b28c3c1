// A searchable list of currencies, with the recently used ones first.
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/context/OverlayContext';
import { useSettings, useStorage } from '@/context/StorageContext';
import { COMMON_CURRENCIES, getCurrencyPrefix, SELECTABLE_CURRENCIES } from '@/domain/currencies';
import { normalizeSearchText, splitSearchTerms } from '@/domain/searchText';
import { addRecentCurrency } from '@/domain/settings';
import { useToast } from '@/hooks/useToast';
import { changeSettings } from '@/operations/settings';

import { NoResultsState } from '../EmptyState';
import { BottomSheet } from './BottomSheet';
import { OptionRow } from './OptionSheet';
import { SearchField } from '../fields/SearchField';

function CurrencyPickerSheet({ selectedCurrency, subtitle, leadingCurrencies, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchTerms = splitSearchTerms(searchText);

  function matchesSearch(code) {
    const text = `${code} ${t(`currencyNames.${code}`)} ${getCurrencyPrefix(code)}`;
    return searchTerms.every((term) => normalizeSearchText(text).includes(term));
  }

  const currencies = [...new Set([...leadingCurrencies, ...SELECTABLE_CURRENCIES])];
  return (
    <BottomSheet title={t('fields.currency')} subtitle={subtitle} isList>
      <SearchField label={t('currencies.search')} value={searchText} onChangeText={setSearchText} />
      <BottomSheetFlatList
        data={searchTerms.length === 0 ? currencies : currencies.filter(matchesSearch)}
        keyExtractor={(code) => code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        ListEmptyComponent={<NoResultsState onClear={() => setSearchText('')} />}
        renderItem={({ item: code }) => (
          <OptionRow
            label={code}
            description={t(`currencyNames.${code}`)}
            isSelected={code === selectedCurrency}
            onPress={() => onClose(code)}
          />
        )}
      />
    </BottomSheet>
  );
}

/** The returned function resolves to the picked code, or undefined, and records it as recent. */
export function useCurrencyPicker() {
  const storage = useStorage();
  const { recentCurrencies, baseCurrency } = useSettings();
  const { showOverlay } = useOverlays();
  const { showError } = useToast();

  return async function pickCurrency(props) {
    const leadingCurrencies = [...recentCurrencies, baseCurrency, ...COMMON_CURRENCIES];
    const currency = await showOverlay(CurrencyPickerSheet, { ...props, leadingCurrencies });
    if (currency) {
      const changes = { recentCurrencies: addRecentCurrency(recentCurrencies, currency) };
      changeSettings(storage, changes).catch(showError);
    }
    return currency;
  };
}
