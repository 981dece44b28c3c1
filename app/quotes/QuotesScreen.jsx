// The Quotes tab: the overview, search, status filter and list.
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip, ChipScroller } from '@/components/Chip';
import { FullEmptyState, NoResultsState, PendingQueryState } from '@/components/EmptyState';
import { SearchField } from '@/components/fields/SearchField';
import { FloatingButton, FloatingButtons } from '@/components/FloatingButtons';
import { useFileSharing } from '@/components/overlays/useFileSharing';
import { QuoteRow } from '@/components/QuoteRow';
import { HeaderButton, TabScreen } from '@/components/Screen';
import { FLOATING_BUTTON_CLEARANCE, radii, spacing } from '@/constants/layout';
import { useStorage } from '@/context/StorageContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { hasAnyQuote, listQuoteSummaries } from '@/database/quoteQueries';
import { DISPLAY_STATUSES } from '@/domain/quotes';
import { useActionRunner } from '@/hooks/useActionRunner';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useQuoteList } from '@/hooks/useQuoteList';
import { useToast } from '@/hooks/useToast';
import { exportQuoteListCsv } from '@/operations/exports';

import { QuoteOverview } from './QuoteOverview';

const STATUS_FILTERS = [null, ...DISPLAY_STATUSES];
const EMPTY_FILTER = { searchText: '', status: null };

function QuoteListHeader({ filter, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().header}>
      <QuoteOverview filter={filter} />
      <SearchField
        label={t('quotes.search')}
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChipScroller>
        {STATUS_FILTERS.map((status) => (
          <Chip
            key={status}
            label={status ? t(`statuses.${status}`) : t('quotes.all')}
            isSelected={status === filter.status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

function ExportListButton({ filter }) {
  const { t } = useTranslation();
  const { database } = useStorage();
  const { shareCsv } = useFileSharing();
  const { showProblem } = useToast();
  const { runAction } = useActionRunner('exportFailed');

  async function exportQuotes() {
    const quotes = await database.read((connection) => listQuoteSummaries(connection, { filter }));
    if (quotes.length === 0) showProblem(t('export.nothingToExport'));
    else await shareCsv(exportQuoteListCsv, quotes);
  }

  return (
    <HeaderButton
      label={t('export.quoteListCsv')}
      icon="share-outline"
      onPress={() => runAction('export', exportQuotes)}
    />
  );
}

export function QuotesScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const [userFilter, setUserFilter] = useState(EMPTY_FILTER);
  const filter = { ...userFilter, today };
  const quoteList = useQuoteList(filter);
  const anyQuoteQuery = useDatabaseQuery(['quotes'], hasAnyQuote);
  const hasQuotes = anyQuoteQuery.data;

  const openQuote = useCallback(
    (quoteId) => navigation.navigate('QuoteEditor', { quoteId }),
    [navigation],
  );
  const newQuoteProps = { label: t('quotes.new'), icon: 'add', onPress: () => openQuote(null) };

  function renderContent() {
    if (!quoteList.data) return <PendingQueryState query={quoteList} />;
    if (hasQuotes === undefined) return <PendingQueryState query={anyQuoteQuery} />;
    if (!hasQuotes) {
      return (
        <FullEmptyState
          illustration="quote"
          title={t('quotes.emptyTitle')}
          message={t('quotes.emptyMessage')}
        >
          <Button {...newQuoteProps} />
        </FullEmptyState>
      );
    }
    return (
      <>
        <FlashList
          data={quoteList.data}
          keyExtractor={(quote) => quote.id}
          renderItem={({ item: quote }) => (
            <QuoteRow quote={quote} today={today} onPress={openQuote} style={styles.card} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onEndReached={quoteList.loadMore}
          onEndReachedThreshold={2}
          contentContainerStyle={styles.content}
          ListHeaderComponent={<QuoteListHeader filter={filter} onChange={setUserFilter} />}
          ListEmptyComponent={<NoResultsState onClear={() => setUserFilter(EMPTY_FILTER)} />}
        />
        {quoteList.data.length > 0 && (
          <FloatingButtons>
            <FloatingButton showsLabel {...newQuoteProps} />
          </FloatingButtons>
        )}
      </>
    );
  }

  return (
    <TabScreen
      title={t('quotes.title')}
      actions={hasQuotes && <ExportListButton filter={filter} />}
    >
      {renderContent()}
    </TabScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: 6, paddingTop: spacing.lg, paddingBottom: 6 },
  card: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
