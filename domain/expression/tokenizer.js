// Splits an expression into tokens: { type, text }.
import { ExpressionError } from './expressionError';

const TOKEN_PATTERNS = [
  ['number', /^(\d+\.?\d*|\.\d+)(E[+−]?\d+)?/],
  ['function', /^(a?(sin|cos|tan)|ln|log|√)/],
  ['constant', /^[πe]/],
  ['symbol', /^[+−×÷^%()]/],
];

function readToken(text) {
  for (const [type, pattern] of TOKEN_PATTERNS) {
    const match = pattern.exec(text);
    if (match) return { type, text: match[0] };
  }
  throw new ExpressionError('syntax', `Unknown input "${text}"`);
}

/** Accepts a hyphen as the minus sign, because results are written with one. */
export function tokenizeExpression(expression) {
  const tokens = [];
  let remainingText = expression.replace(/-/g, '−').trim();
  while (remainingText !== '') {
    const token = readToken(remainingText);
    tokens.push(token);
    remainingText = remainingText.slice(token.text.length).trimStart();
  }
  return tokens;
}
