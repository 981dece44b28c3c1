// Opens a stored quote in the editor.

import { saveQuote } from '@/operations/quotes';

import { openTab, renderApp, tapControl } from './appDriver';
import { buildQuote, readStoredData, storeItems } from './builders';

const TWO_LINES = [
  { description: 'First', unitPrice: '100' },
  { description: 'Second', unitPrice: '50' },
];

export async function openQuote(fields, { items = [], services } = {}) {
  const app = await renderApp({
    services,
    async arrangeData(storage) {
      await storeItems(storage, items);
      await saveQuote(storage, buildQuote({ client: 'Maple Books', lines: TWO_LINES, ...fields }));
    },
  });
  await openTab('Quotes');
  await tapControl(/Q2027-0001/);
  return { ...app, readQuotes: async () => (await readStoredData(app.storage)).quotes };
}
