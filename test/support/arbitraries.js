// fast-check arbitraries for amounts and quotes.
import * as fc from 'fast-check';

import { Decimal } from '@/domain/money';

function createDecimalArbitrary(minDigits, maxDigits, fractionDigitCounts) {
  return fc
    .tuple(fc.bigInt(minDigits, maxDigits), fc.constantFrom(...fractionDigitCounts))
    .map(([digits, fractionDigitCount]) =>
      new Decimal(`${digits}e-${fractionDigitCount}`).toFixed(),
    );
}

export const amountArbitrary = createDecimalArbitrary(0n, 999_999_999_999n, [0, 2, 3, 8]);
export const positiveArbitrary = createDecimalArbitrary(1n, 999_999_999_999n, [0, 1, 4, 8]);
export const percentArbitrary = createDecimalArbitrary(0n, 10_000n, [2, 3]);
export const currencyArbitrary = fc.constantFrom('TWD', 'JPY', 'KWD');

export const quoteFiguresArbitrary = fc.record({
  currency: currencyArbitrary,
  taxRate: percentArbitrary,
  discountType: fc.constantFrom('percent', 'amount'),
  discountValue: percentArbitrary,
  lines: fc.array(
    fc.record({ quantity: positiveArbitrary, unitPrice: fc.option(amountArbitrary) }),
  ),
});
