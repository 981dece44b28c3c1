import {
  copyItemsToLines,
  getInitialTaxRate,
  listForeignCurrencies,
  priceItemsToLines,
} from '@/domain/itemPricing';
import { calculateQuoteProfit, calculateQuoteTotals } from '@/domain/quoteTotals';

import { buildItem, buildQuote } from '../support/builders';

const PLAIN_PRICING = {
  currency: 'TWD',
  ratesByCurrency: { JPY: '0.21' },
  markupPct: '0',
  shipping: '0',
  taxPct: '0',
  feePct: '0',
  roundingStep: 'exact',
};

function priceItems(fieldsOfItems, pricing) {
  return priceItemsToLines(
    fieldsOfItems.map(buildItem),
    { ...PLAIN_PRICING, ...pricing },
    'Shipping',
  );
}

describe('¥1,980, ¥12,100 and ¥3,300 at 0.21 with markup 10, shipping 150, tax 5 and step 10', () => {
  const lines = priceItems(
    ['1980', '12100', '3300'].map((price) => ({ price, currency: 'JPY' })),
    { markupPct: '10', shipping: '150', taxPct: '5', roundingStep: '10' },
  );
  const quote = buildQuote({ lines, taxRate: '5' });

  test('rounds each price up and adds a shipping line', () => {
    expect(lines.map((line) => line.unitPrice)).toEqual(['460', '2800', '770', '150']);
  });

  test('totals 4389', () => {
    expect(calculateQuoteTotals(quote).total.toString()).toBe('4389');
  });

  test('has a profit of 380.2', () => {
    expect(calculateQuoteProfit(quote).toString()).toBe('380.2');
  });
});

test('keeps a price that is already a multiple of roundingStep', () => {
  expect(priceItems([{ price: '100' }], { markupPct: '10', roundingStep: '10' })[0].unitPrice).toBe(
    '110',
  );
});

test('keeps four significant digits of an exact price below 1', () => {
  expect(priceItems([{ price: '0.0335' }], { markupPct: '10' })[0].unitPrice).toBe('0.03685');
});

test('counts the fee in the price and in the cost', () => {
  const [line] = priceItems([{ price: '100' }], { markupPct: '10', feePct: '2' });

  expect(line).toMatchObject({ unitPrice: '112.2', unitCost: '102.2' });
});

test('gives the shipping line the fee, and a cost equal to its price', () => {
  const [line] = priceItems([], { shipping: '150', feePct: '2' });

  expect(line).toMatchObject({ description: 'Shipping', unitPrice: '153', unitCost: '153' });
});

test('turns an unpriced item into a line without a price', () => {
  expect(priceItems([{ price: null, currency: 'EUR' }])[0]).toMatchObject({
    unitPrice: null,
    unitCost: null,
  });
});

test('needs no rate for the currency of an unpriced item', () => {
  const items = [{ currency: 'EUR' }, { currency: 'JPY', price: '1' }, { price: '1' }].map(
    buildItem,
  );

  expect(listForeignCurrencies(items, 'TWD')).toEqual(['JPY']);
});

describe('an item whose price includes 5% tax', () => {
  const itemFields = { price: '403.77', includedTaxPct: '5' };

  test('is copied at its price before tax into a quote that charges tax', () => {
    const [line] = copyItemsToLines([buildItem(itemFields)], { currency: 'TWD', taxRate: '5' });

    expect(line).toMatchObject({ unitPrice: '384.54', includedTaxPct: null });
  });

  test('is copied unchanged into a quote without tax', () => {
    const [line] = copyItemsToLines([buildItem(itemFields)], { currency: 'TWD', taxRate: '0' });

    expect(line).toMatchObject({ unitPrice: '403.77', includedTaxPct: '5' });
  });

  test('is marked up from its price before tax', () => {
    expect(priceItems([itemFields], { markupPct: '10', taxPct: '5' })[0].unitPrice).toBe('423');
  });

  test('starts a new quote at its tax rate', () => {
    expect(getInitialTaxRate([buildItem(), buildItem(itemFields)], '8')).toBe('5');
  });
});
