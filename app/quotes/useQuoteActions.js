// The editor's buttons: save, export, duplicate, delete and leave. One runs at a time.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChoiceDialog } from '@/components/overlays/ChoiceDialog';
import { useOptionPicker } from '@/components/overlays/OptionSheet';
import { useFileSharing } from '@/components/overlays/useFileSharing';
import { useLeaveGuard } from '@/components/overlays/useLeaveGuard';
import { useFormatter } from '@/context/LocaleContext';
import { useSettings, useStorage } from '@/context/StorageContext';
import { buildQuoteText } from '@/domain/documents/chatText';
import { countUnpricedLines } from '@/domain/quoteLines';
import { useActionRunner } from '@/hooks/useActionRunner';
import { useCopyText } from '@/hooks/useCopyText';
import { useToast } from '@/hooks/useToast';
import { exportQuoteCsv, exportQuotePdf } from '@/operations/exports';
import { deleteQuote, duplicateQuote } from '@/operations/quotes';

export function useQuoteActions({ form, saveForm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storage = useStorage();
  const formatter = useFormatter();
  const { businessHeader } = useSettings();
  const { showSuccess, showProblem, showError } = useToast();
  const { confirmAction } = useChoiceDialog();
  const pickOption = useOptionPicker();
  const copyText = useCopyText();
  const { shareCsv, sharePdf } = useFileSharing();
  const { runAction, runningActionName } = useActionRunner();
  const { requestLeave, runDeletion } = useLeaveGuard({ form, saveForm, runAction });
  const [wasExported, setWasExported] = useState(false);

  async function canSendLines(lines) {
    if (lines.length === 0) {
      showProblem(t('export.noLines'));
      return false;
    }
    const count = countUnpricedLines(lines);
    if (count === 0) return true;
    return confirmAction({
      title: t('export.unpricedTitle', { count }),
      message: t('export.unpricedMessage'),
      confirmLabel: t('export.exportAnyway'),
    });
  }

  /** Saves first. sendQuote(quote) resolves to whether the quote left the app. */
  async function exportQuote(sendQuote) {
    if (!(await canSendLines(form.values.lines))) return;
    const quote = await saveForm();
    if (!quote) return;
    try {
      if (await sendQuote(quote)) setWasExported(true);
    } catch (error) {
      await showError(error, 'exportFailed');
    }
  }

  async function saveAndConfirm(messageKey) {
    if (await saveForm()) showSuccess(t(messageKey));
  }

  const menuActions = {
    copyText: () =>
      exportQuote((quote) => copyText(buildQuoteText(quote, { businessHeader, t, formatter }))),

    async openDuplicate() {
      const quote = await saveForm();
      if (!quote) return;
      const copy = await duplicateQuote(storage, quote);
      navigation.setParams({ quoteId: copy.id });
      showSuccess(t('quotes.duplicated', { number: copy.number }));
    },

    async confirmAndDelete() {
      const isConfirmed = await confirmAction({
        title: t('common.deleteNamed', { name: form.values.number }),
        message: t('quotes.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await runDeletion(() => deleteQuote(storage, form.values.id));
      showSuccess(t('quotes.deleted'));
    },
  };

  async function openMenu() {
    const actionName = await pickOption({
      title: t('document.quote'),
      options: [
        { value: 'copyText', label: t('quotes.copyAsText'), icon: 'chatbubble-outline' },
        { value: 'openDuplicate', label: t('quotes.duplicate'), icon: 'duplicate-outline' },
        {
          value: 'confirmAndDelete',
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
        },
      ],
    });
    await menuActions[actionName]?.();
  }

  const sendPdf = (quote) =>
    sharePdf(exportQuotePdf, quote, { rows: quote.lines, showsPhotos: quote.showsPhotos });
  const sendCsv = (quote) => shareCsv(exportQuoteCsv, quote, quote.lines);

  return {
    runningActionName,
    requestLeave,
    offersMarkAsSent: wasExported && form.values.status === 'draft',
    saveQuote: () => runAction('save', () => saveAndConfirm('quotes.saved')),
    exportPdf: () => runAction('pdf', () => exportQuote(sendPdf)),
    exportCsv: () => runAction('csv', () => exportQuote(sendCsv)),
    openMenu: () => runAction('menu', openMenu),
    markAsSent: () =>
      runAction('save', () => {
        form.setValues({ status: 'sent' });
        return saveAndConfirm('quotes.markedAsSent');
      }),
  };
}
