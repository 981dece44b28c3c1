// The form of a new or stored quote.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/LocaleContext';
import { useStorage } from '@/context/StorageContext';
import { removeIncludedTax, wouldChargeTaxTwice } from '@/domain/itemPricing';
import { createQuoteSchemas, formatQuoteFields } from '@/domain/quoteFields';
import { saveQuote, suggestQuoteNumber } from '@/operations/quotes';

import { useSchemaForm } from './useSchemaForm';
import { useToast } from './useToast';

export function useQuoteForm(initialQuote, isInitiallyStored) {
  const { t } = useTranslation();
  const storage = useStorage();
  const { decimalSeparator } = useFormatter();
  const { showInfo, showError } = useToast();
  const [isStored, setIsStored] = useState(isInitiallyStored);
  const [suggestedNumber, setSuggestedNumber] = useState(initialQuote.number);
  const [rejectedNumber, setRejectedNumber] = useState(null);
  const form = useSchemaForm(formatQuoteFields(initialQuote, decimalSeparator), (values) =>
    createQuoteSchemas(values, decimalSeparator),
  );

  /** Call it after the tax rate is edited: lines added while it was 0 may still include tax. */
  function avoidDoubleTax() {
    const { lines, taxRate } = form.data;
    if (!lines.some((line) => wouldChargeTaxTwice(line, taxRate))) return;
    form.setValues({ lines: removeIncludedTax(lines, form.data) });
    showInfo(t('pricing.taxRemoved'));
  }

  /** A new quote's suggested number follows the year of its issue date. */
  async function changeIssueDate(issueDate) {
    form.setValues({ issueDate });
    if (isStored || form.values.number !== suggestedNumber) return;
    try {
      const { number } = await storage.database.read((connection) =>
        suggestQuoteNumber(connection, issueDate),
      );
      setSuggestedNumber(number);
      form.setValues({ number });
    } catch (error) {
      await showError(error, 'loadFailed');
    }
  }

  /** Resolves to the stored quote, or null if the form is invalid. */
  async function saveForm() {
    avoidDoubleTax();
    const submission = form.submitValues();
    if (!submission) return null;
    try {
      await saveQuote(storage, submission.data);
    } catch (error) {
      if (error.code === 'duplicateQuoteNumber') setRejectedNumber(submission.data.number);
      throw error;
    }
    form.markSaved(submission.values);
    setIsStored(true);
    return submission.data;
  }

  const numberErrorCode = form.data.number === rejectedNumber ? 'duplicateNumber' : undefined;
  return { form, isStored, numberErrorCode, avoidDoubleTax, changeIssueDate, saveForm };
}
