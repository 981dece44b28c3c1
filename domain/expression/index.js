// Evaluates a Big Calc expression.
import BaseDecimal from 'decimal.js';

import { MAX_EXPRESSION_LENGTH } from '@/constants/limits';

import { evaluateNode } from './evaluator';
import { ExpressionError } from './expressionError';
import { parseTokens } from './parser';
import { WORKING_PRECISION } from './precision';
import { tokenizeExpression } from './tokenizer';

const DISPLAY_DIGIT_COUNT = 15;
const MIN_PLAIN_EXPONENT = -6;

function formatValue(value) {
  const isPlain =
    value.e < DISPLAY_DIGIT_COUNT &&
    (value.e >= MIN_PLAIN_EXPONENT || value.decimalPlaces() <= DISPLAY_DIGIT_COUNT);
  return isPlain ? value.toFixed() : value.toExponential().replace(/e\+?/, 'E');
}

/**
 * Evaluates expression as the keypad shows it, with "." as the decimal separator and no grouping.
 * Open parentheses are closed at the end.
 *
 * @returns {{ value: string, unroundedValue: string } | { errorCode: string }}
 *   value has 15 significant digits. Both use a capital E for an exponent.
 */
export function evaluateExpression(expression, { angleUnit = 'degrees' } = {}) {
  if (expression.length > MAX_EXPRESSION_LENGTH) return { errorCode: 'tooLong' };
  return evaluateExpandedExpression(expression, { angleUnit });
}

/** Like evaluateExpression without the length limit, which a reused result's digits would use up. */
export function evaluateExpandedExpression(expression, { angleUnit }) {
  // decimal.js can leave a constructor's precision changed after an error, so none is shared.
  const Decimal = BaseDecimal.clone({ defaults: true, precision: WORKING_PRECISION });
  try {
    const tree = parseTokens(tokenizeExpression(expression));
    const result = evaluateNode(tree, { Decimal, angleUnit });
    return {
      value: formatValue(result.toSignificantDigits(DISPLAY_DIGIT_COUNT)),
      unroundedValue: formatValue(result),
    };
  } catch (error) {
    if (error instanceof ExpressionError) return { errorCode: error.code };
    throw error;
  }
}
