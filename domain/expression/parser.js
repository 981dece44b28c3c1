// A recursive-descent parser. From the lowest precedence to the highest:
//
//   sum     = product (("+" | "−") product)*
//   product = signed (("×" | "÷")? signed)*
//   signed  = "−" signed | power
//   power   = percent ("^" signed)?
//   percent = primary "%"*
//   primary = number | constant | function primary | "(" sum ")"?
import { ExpressionError } from './expressionError';

export function parseTokens(tokens) {
  let tokenIndex = 0;

  function throwSyntaxError() {
    throw new ExpressionError('syntax', `Unexpected token at index ${tokenIndex}`);
  }

  /** Consumes and returns the next token's text if it is one of symbols. */
  function acceptSymbol(...symbols) {
    const text = tokens[tokenIndex]?.text;
    if (!symbols.includes(text)) return null;
    tokenIndex += 1;
    return text;
  }

  function isImplicitProduct() {
    const token = tokens[tokenIndex];
    if (!token) return false;
    if (token.type === 'number') return tokens[tokenIndex - 1].type !== 'number';
    return token.type !== 'symbol' || token.text === '(';
  }

  function parsePrimary() {
    if (acceptSymbol('(')) {
      const operand = parseSum();
      if (!acceptSymbol(')') && tokenIndex < tokens.length) throwSyntaxError();
      return { type: 'group', operand };
    }
    const token = tokens[tokenIndex];
    if (!token || token.type === 'symbol') throwSyntaxError();
    tokenIndex += 1;
    return token.type === 'function' ? { ...token, operand: parsePrimary() } : token;
  }

  function parsePercent() {
    let node = parsePrimary();
    while (acceptSymbol('%')) node = { type: 'percent', operand: node };
    return node;
  }

  function parsePower() {
    const left = parsePercent();
    return acceptSymbol('^') ? { type: 'binary', operator: '^', left, right: parseSigned() } : left;
  }

  function parseSigned() {
    return acceptSymbol('−') ? { type: 'negation', operand: parseSigned() } : parsePower();
  }

  function parseLeftAssociative(parseOperand, acceptOperator) {
    let left = parseOperand();
    for (let operator = acceptOperator(); operator; operator = acceptOperator()) {
      left = { type: 'binary', operator, left, right: parseOperand() };
    }
    return left;
  }

  function parseProduct() {
    const acceptOperator = () => acceptSymbol('×', '÷') ?? (isImplicitProduct() ? '×' : null);
    return parseLeftAssociative(parseSigned, acceptOperator);
  }

  function parseSum() {
    return parseLeftAssociative(parseProduct, () => acceptSymbol('+', '−'));
  }

  const tree = parseSum();
  if (tokenIndex < tokens.length) throwSyntaxError();
  return tree;
}
