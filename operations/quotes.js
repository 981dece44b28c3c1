// Creates, saves, duplicates and deletes quotes.
import {
  findNextQuoteNumber,
  isNumberUsedByOtherQuote,
  saveQuoteSequences,
} from '@/database/quoteNumberRepository';
import { deleteQuoteRow, listQuoteImagePaths, saveQuoteRows } from '@/database/quoteRepository';
import { getSettings } from '@/database/settingsRepository';
import { AppError } from '@/domain/appError';
import { getCalendarYear, toCalendarDay } from '@/domain/calendarDays';
import { createDraftQuote, createQuoteCopy } from '@/domain/quotes';
import { buildIdentityKey } from '@/domain/searchText';

import { writeRowsWithImages } from './imageFiles';

/** Returns the next { number, sequence } for the year of issueDate. */
export async function suggestQuoteNumber(connection, issueDate) {
  const { numberPrefix } = await getSettings(connection);
  return findNextQuoteNumber(connection, numberPrefix, getCalendarYear(issueDate));
}

/** Returns a draft with the user's defaults. It is stored, and uses up its number, when saved. */
export async function prepareDraftQuote(connection, { clock, generateId }) {
  const today = toCalendarDay(clock.getNow());
  const settings = await getSettings(connection);
  const { number } = await findNextQuoteNumber(
    connection,
    settings.numberPrefix,
    getCalendarYear(today),
  );
  return createDraftQuote({ id: generateId(), number, today, settings });
}

async function claimQuoteNumber(connection, quote) {
  if (await isNumberUsedByOtherQuote(connection, quote)) {
    throw new AppError('duplicateQuoteNumber', `Quote number ${quote.number} is already in use`, {
      params: { number: quote.number },
    });
  }
  const { number, sequence } = await suggestQuoteNumber(connection, quote.issueDate);
  if (buildIdentityKey(number) === buildIdentityKey(quote.number)) {
    const year = getCalendarYear(quote.issueDate);
    await saveQuoteSequences(connection, [{ year, nextQuoteSeq: sequence + 1 }]);
  }
}

export function saveQuote(context, quote) {
  const updatedAt = context.clock.getNow().toISOString();
  return writeRowsWithImages(context, { changedTopics: ['quotes'] }, async (connection) => {
    await claimQuoteNumber(connection, quote);
    const previousPaths = await listQuoteImagePaths(connection, quote.id);
    // An update keeps the stored createdAt.
    await saveQuoteRows(connection, [{ ...quote, createdAt: updatedAt, updatedAt }]);
    return previousPaths;
  });
}

/** Returns the stored copy. */
export async function duplicateQuote(context, quote) {
  const today = toCalendarDay(context.clock.getNow());
  const { number } = await context.database.read((connection) =>
    suggestQuoteNumber(connection, today),
  );
  const copy = createQuoteCopy(quote, { number, today, generateId: context.generateId });
  await saveQuote(context, copy);
  return copy;
}

export function deleteQuote(context, quoteId) {
  return writeRowsWithImages(context, { changedTopics: ['quotes'] }, async (connection) => {
    const previousPaths = await listQuoteImagePaths(connection, quoteId);
    await deleteQuoteRow(connection, quoteId);
    return previousPaths;
  });
}
