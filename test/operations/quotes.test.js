import { getQuote } from '@/database/quoteQueries';
import { deleteQuote, duplicateQuote, prepareDraftQuote, saveQuote } from '@/operations/quotes';
import { changeSettings } from '@/operations/settings';

import { buildQuote, openTestStorage } from '../support/builders';

let storage;

beforeEach(async () => {
  storage = await openTestStorage();
});

function prepareDraft() {
  return storage.database.read((connection) => prepareDraftQuote(connection, storage));
}

test('starts a draft from the defaults', async () => {
  const defaults = {
    taxPct: '5',
    numberPrefix: 'TP',
    paymentTerms: 'Cash',
    quoteNotes: 'Thanks',
    validityDayCount: 30,
  };
  await changeSettings(storage, defaults);

  expect(await prepareDraft()).toMatchObject({
    number: 'TP2027-0001',
    currency: 'TWD',
    taxRate: '5',
    paymentTerms: 'Cash',
    notes: 'Thanks',
    validUntil: '2027-02-09',
  });
});

test('dates a draft by the local day, not the UTC day', async () => {
  storage.device.now = new Date('2027-12-31T16:30:00Z');

  expect(await prepareDraft()).toMatchObject({ issueDate: '2028-01-01' });
});

test('does not use up a number until the draft is saved', async () => {
  await prepareDraft();

  expect((await prepareDraft()).number).toBe('Q2027-0001');
});

test('restarts the numbers each year', async () => {
  await saveQuote(storage, await prepareDraft());
  storage.device.now = new Date(2028, 0, 1);

  expect((await prepareDraft()).number).toBe('Q2028-0001');
});

test('skips a number that was typed by hand', async () => {
  await saveQuote(storage, buildQuote({ number: 'q2027-0002' }));
  await saveQuote(storage, await prepareDraft());

  expect((await prepareDraft()).number).toBe('Q2027-0003');
});

test('does not suggest the number of a deleted quote', async () => {
  const typedQuote = buildQuote({ number: 'Q2027-0002' });
  await saveQuote(storage, typedQuote);
  await deleteQuote(storage, typedQuote.id);
  await saveQuote(storage, await prepareDraft());

  expect((await prepareDraft()).number).toBe('Q2027-0003');
});

test('rejects a number that differs only in case and surrounding spaces', async () => {
  await saveQuote(storage, buildQuote({ number: 'É-1' }));

  await expect(saveQuote(storage, buildQuote({ number: ' é-1 ' }))).rejects.toMatchObject({
    code: 'duplicateQuoteNumber',
  });
});

test('stores every field and the order of the lines', async () => {
  const lines = [
    { description: "'; DROP TABLE Quote; --", unitPrice: '0.10000001' },
    { description: '007' },
  ];
  const quote = buildQuote({ client: '茶 🍵', showsPhotos: false, lines });

  await saveQuote(storage, quote);

  expect(await storage.database.read((connection) => getQuote(connection, quote.id))).toMatchObject(
    quote,
  );
});

test('duplicates a quote as a draft with a new number and today’s date', async () => {
  const quote = buildQuote({ status: 'accepted', lines: [{ unitPrice: '5' }] });
  await saveQuote(storage, quote);
  storage.device.now = new Date(2027, 2, 1);

  expect(await duplicateQuote(storage, quote)).toMatchObject({
    number: 'Q2027-0002',
    status: 'draft',
    issueDate: '2027-03-01',
    validUntil: '2027-03-15',
    lines: [{ unitPrice: '5' }],
  });
});
