// The quote editor. A null quoteId opens a new draft, which is stored when it is first saved.
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { PendingRecordScreen } from '@/components/PendingRecordScreen';
import { Row } from '@/components/Row';
import { DetailScreen, HeaderButton } from '@/components/Screen';
import { useStorage } from '@/context/StorageContext';
import { getQuote } from '@/database/quoteQueries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useQuoteForm } from '@/hooks/useQuoteForm';
import { prepareDraftQuote } from '@/operations/quotes';

import { QuoteClientCard } from './QuoteClientCard';
import { QuoteDetailsCards } from './QuoteDetailsCards';
import { QuoteLineList } from './QuoteLineList';
import { QuoteTotalsCard } from './QuoteTotalsCard';
import { useQuoteActions } from './useQuoteActions';

function ExportBar({ actions }) {
  const { t } = useTranslation();
  return (
    <BottomBar>
      {actions.offersMarkAsSent && (
        <Row>
          <AppText variant="caption" color="textSecondary" isCompact style={styles.sentQuestion}>
            {t('quotes.sentQuestion')}
          </AppText>
          <Chip
            label={t('quotes.markAsSent')}
            icon="checkmark"
            isCompact
            onPress={actions.markAsSent}
          />
        </Row>
      )}
      <Row>
        <Button
          label={t('export.csv')}
          variant="secondary"
          isCompact
          isBusy={actions.runningActionName === 'csv'}
          onPress={actions.exportCsv}
          style={styles.csvButton}
        />
        <Button
          label={t('export.pdf')}
          icon="share-outline"
          isCompact
          isBusy={actions.runningActionName === 'pdf'}
          onPress={actions.exportPdf}
          style={styles.pdfButton}
        />
      </Row>
    </BottomBar>
  );
}

function QuoteEditor({ initialQuote, isInitiallyStored }) {
  const { t } = useTranslation();
  const quoteForm = useQuoteForm(initialQuote, isInitiallyStored);
  const actions = useQuoteActions(quoteForm);
  const { form } = quoteForm;

  const headerActions = (
    <>
      <Button
        label={t('common.save')}
        variant="onHeader"
        isCompact
        isBusy={actions.runningActionName === 'save'}
        onPress={actions.saveQuote}
        style={styles.saveButton}
      />
      <HeaderButton
        label={t('common.more')}
        icon="ellipsis-horizontal"
        onPress={actions.openMenu}
      />
    </>
  );
  return (
    <DetailScreen
      title={form.data.number ?? t('document.quote')}
      onBack={actions.requestLeave}
      actions={headerActions}
      footer={<ExportBar actions={actions} />}
    >
      <QuoteLineList
        quoteForm={quoteForm}
        header={<QuoteClientCard quoteForm={quoteForm} />}
        footer={
          <>
            <QuoteTotalsCard quote={form.data} />
            <QuoteDetailsCards quoteForm={quoteForm} />
          </>
        }
      />
    </DetailScreen>
  );
}

export function QuoteEditorScreen({ route }) {
  const { t } = useTranslation();
  const storage = useStorage();
  const { quoteId } = route.params;
  const runQuery = useCallback(
    (connection) =>
      quoteId === null ? prepareDraftQuote(connection, storage) : getQuote(connection, quoteId),
    [quoteId, storage],
  );
  const quoteQuery = useDatabaseQuery([], runQuery);
  const quote = quoteQuery.data;
  if (!quote) return <PendingRecordScreen title={t('document.quote')} query={quoteQuery} />;
  return <QuoteEditor key={quote.id} initialQuote={quote} isInitiallyStored={quoteId !== null} />;
}

const styles = StyleSheet.create({
  saveButton: { minWidth: 44, paddingHorizontal: 6 },
  sentQuestion: { flex: 1 },
  csvButton: { flexGrow: 1, flexShrink: 1 },
  pdfButton: { flexGrow: 4, flexShrink: 1 },
});
