// An expression that has no value. code is syntax, divisionByZero, domain or outOfRange.

export class ExpressionError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ExpressionError';
    this.code = code;
  }
}
