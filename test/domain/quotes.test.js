import { appendLines } from '@/domain/quoteLines';
import { convertQuoteAmounts, getDisplayStatus } from '@/domain/quotes';

import { buildQuote } from '../support/builders';

test.each([
  ['sent', '2027-01-24', 'sent'],
  ['sent', '2027-01-25', 'expired'],
  ['draft', '2027-01-25', 'expired'],
  ['accepted', '2027-01-25', 'accepted'],
])('shows a %s quote valid until 2027-01-24 on %s as %s', (status, today, expectedStatus) => {
  expect(getDisplayStatus({ status, validUntil: '2027-01-24' }, today)).toBe(expectedStatus);
});

test('converts prices, costs and an amount discount', () => {
  const lines = [{ unitPrice: '10.55', unitCost: '8.001' }, { unitPrice: null }];
  const quote = buildQuote({ lines, discountType: 'amount', discountValue: '1.01' });

  expect(convertQuoteAmounts(quote, 'JPY', '150')).toMatchObject({
    lines: [
      { unitPrice: '1583', unitCost: '1200.15' },
      { unitPrice: null, unitCost: null },
    ],
    discountValue: '152',
  });
});

test('does not convert a percent discount', () => {
  expect(convertQuoteAmounts(buildQuote({ discountValue: '10' }), 'JPY', '150').discountValue).toBe(
    '10',
  );
});

test('refuses the 1,001st line', () => {
  expect(() => appendLines(Array(1000).fill({}), [{}], () => 'id')).toThrow(
    expect.objectContaining({ code: 'tooManyLines' }),
  );
});
