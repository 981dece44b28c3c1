import { screen } from '@testing-library/react-native';

import { saveQuote } from '@/operations/quotes';

import { changeAppState, openTab, renderApp, tapControl, typeText } from '../support/appDriver';
import { buildQuote } from '../support/builders';

const QUOTES = [
  {
    number: 'A',
    client: 'Harbour Café',
    status: 'sent',
    validUntil: '2027-01-12',
    lines: [{ unitPrice: '100' }],
  },
  {
    number: 'B',
    client: 'Studio Nord',
    status: 'accepted',
    currency: 'EUR',
    lines: [{ unitPrice: '20' }],
  },
];

async function renderQuotes(quotes = QUOTES) {
  const app = await renderApp({
    async arrangeData(storage) {
      for (const fields of quotes) await saveQuote(storage, buildQuote(fields));
    },
  });
  await openTab('Quotes');
  return app;
}

test('shows the empty state', async () => {
  await renderQuotes([]);

  expect(screen.getByText('No quotes yet')).toBeOnTheScreen();
});

test('shows the client, number, total, validity and status of a quote', async () => {
  await renderQuotes();

  expect(
    screen.getByLabelText('Harbour Café, A, NT$100.00, Expires in 2 days, Sent'),
  ).toBeOnTheScreen();
});

test('shows the open and accepted value', async () => {
  await renderQuotes([
    ...QUOTES,
    { number: 'C', lines: [{ unitPrice: '11' }] },
    { ...QUOTES[1], number: 'D' },
  ]);

  expect(screen.getByText('NT$111.00')).toBeOnTheScreen();
  expect(screen.getByText('€40.00')).toBeOnTheScreen();
});

test('marks a quote as expired when midnight passes with the app open', async () => {
  const { device } = await renderQuotes();

  device.now = new Date(2027, 0, 13, 0, 0, 1);
  await changeAppState('active');

  expect(screen.getByLabelText(/Expired 12 Jan, Expired$/)).toBeOnTheScreen();
});

test('filters by status', async () => {
  await renderQuotes();

  await tapControl('Accepted');

  expect(screen.getAllByText(/Harbour|Studio/)).toHaveLength(1);
});

test('exports only the quotes that match the search', async () => {
  const { device } = await renderQuotes();
  await typeText('Search quotes', 'cafe');

  await tapControl('Export list as CSV');

  expect(device.sharedFiles[0].text.match(/Harbour|Studio/g)).toEqual(['Harbour']);
});
