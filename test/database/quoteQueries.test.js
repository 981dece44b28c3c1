import {
  getQuoteOverview,
  listClientSuggestions,
  listQuoteSummaries,
} from '@/database/quoteQueries';
import { saveQuote } from '@/operations/quotes';

import { buildQuote, openTestStorage } from '../support/builders';

const TODAY = '2027-01-20';

const QUOTES = [
  {
    number: 'draft',
    client: 'Harbour Café',
    clientAddress: 'Old pier',
    lines: [{ unitPrice: '0.005' }],
  },
  { number: 'sent', status: 'sent', validUntil: TODAY, lines: [{ unitPrice: '0.005' }] },
  { number: 'expired', status: 'sent', validUntil: '2027-01-19', lines: [{ unitPrice: '7' }] },
  {
    number: 'accepted',
    client: 'harbour cafe',
    clientAddress: 'New pier',
    status: 'accepted',
    currency: 'EUR',
    validUntil: '2027-01-19',
    lines: [{ unitPrice: '5' }],
  },
];

async function queryQuotes(runQuery) {
  const storage = await openTestStorage();
  for (const [index, fields] of QUOTES.entries()) {
    storage.device.now = new Date(2027, 0, 10, index);
    await saveQuote(storage, buildQuote(fields));
  }
  return storage.database.read(runQuery);
}

async function listNumbers(filter) {
  const quotes = await queryQuotes((connection) =>
    listQuoteSummaries(connection, { filter: { searchText: '', today: TODAY, ...filter } }),
  );
  return quotes.map((quote) => quote.number);
}

test.each(['draft', 'sent', 'expired', 'accepted'])(
  'filters by the shown status %s',
  async (status) => {
    expect(await listNumbers({ status })).toEqual([status]);
  },
);

test('searches clients without regard to case or accents, newest first', async () => {
  expect(await listNumbers({ searchText: 'CAFE' })).toEqual(['accepted', 'draft']);
});

test('sums the printed totals of open and accepted quotes per currency', async () => {
  const overview = await queryQuotes((connection) =>
    getQuoteOverview(connection, { searchText: '', today: TODAY }),
  );

  expect(JSON.parse(JSON.stringify(overview))).toEqual({
    open: [{ currency: 'TWD', amount: '0.02' }],
    accepted: [{ currency: 'EUR', amount: '5' }],
  });
});

test('suggests each client once, with the address of their latest quote', async () => {
  const suggestions = await queryQuotes((connection) =>
    listClientSuggestions(connection, 'har', 'new-id'),
  );

  expect(suggestions).toMatchObject([{ clientAddress: 'New pier' }]);
});
