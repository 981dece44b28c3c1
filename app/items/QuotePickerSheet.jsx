// Picks the quote to add items to. It closes with { quoteId }, where null asks for a new quote.
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { EmptyState, NoResultsState, PendingQueryState } from '@/components/EmptyState';
import { SearchField } from '@/components/fields/SearchField';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { QuoteRow } from '@/components/QuoteRow';
import { useToday } from '@/hooks/useClock';
import { useQuoteList } from '@/hooks/useQuoteList';

export function QuotePickerSheet({ onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const quoteList = useQuoteList({ searchText, status: null, today });

  function renderEmptyState() {
    if (!quoteList.data) return <PendingQueryState query={quoteList} />;
    if (searchText !== '') return <NoResultsState onClear={() => setSearchText('')} />;
    return (
      <EmptyState
        illustration="quote"
        title={t('quotes.emptyTitle')}
        message={t('quotes.emptyMessage')}
      >
        <Button label={t('quotes.new')} icon="add" onPress={() => onClose({ quoteId: null })} />
      </EmptyState>
    );
  }

  return (
    <BottomSheet title={t('selection.addToQuote')} isList>
      <SearchField label={t('quotes.search')} value={searchText} onChangeText={setSearchText} />
      <BottomSheetFlatList
        data={quoteList.data ?? []}
        keyboardShouldPersistTaps="handled"
        onEndReached={quoteList.loadMore}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item: quote }) => (
          <QuoteRow quote={quote} today={today} onPress={(quoteId) => onClose({ quoteId })} />
        )}
      />
    </BottomSheet>
  );
}
