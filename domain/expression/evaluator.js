// Evaluates a parsed expression. context is { Decimal, angleUnit }.
import { ExpressionError } from './expressionError';
import { FUNCTIONS } from './functions';
import { dropUnreliableDigits, isRoundingError } from './precision';
import { memoizeResult } from './resultCache';

const MAX_MAGNITUDE = '1e999';
const MIN_EXPONENT = -999;

// decimal.js returns NaN and Infinity without throwing, and printing 9^9^9 would exhaust memory.
function assertInRange(value) {
  if (value.isNaN()) throw new ExpressionError('domain', 'Result is NaN');
  if (value.abs().gt(MAX_MAGNITUDE) || value.e < MIN_EXPONENT) {
    throw new ExpressionError('outOfRange', `Result exponent ${value.e} is out of range`);
  }
  return value;
}

function addValues(left, right, Decimal) {
  const sum = left.plus(right);
  return !left.isZero() && isRoundingError(sum, left) ? new Decimal(0) : sum;
}

function raiseToPower(base, exponent, Decimal) {
  const power = memoizeResult(`${base}^${exponent}`, Decimal, () =>
    base.pow(dropUnreliableDigits(exponent)),
  );
  if (power.isZero() && !base.isZero()) throw new ExpressionError('outOfRange', 'Power underflows');
  return power;
}

function evaluateBinary({ operator, left: leftNode, right: rightNode }, context) {
  const left = evaluateNode(leftNode, context);
  const right = evaluateNode(rightNode, context);
  if (operator === '^') return raiseToPower(left, right, context.Decimal);
  if (operator === '×') return left.times(right);
  if (operator === '÷') {
    if (right.isZero()) throw new ExpressionError('divisionByZero', 'Divisor is 0');
    return left.div(right);
  }
  // In 100−10%, the percentage is a share of the left operand.
  const term = rightNode.type === 'percent' ? left.times(right) : right;
  return addValues(left, operator === '+' ? term : term.neg(), context.Decimal);
}

function evaluateFunction({ text, operand }, context) {
  const argument = dropUnreliableDigits(evaluateNode(operand, context));
  const result = memoizeResult(`${text}(${argument}) ${context.angleUnit}`, context.Decimal, () =>
    FUNCTIONS[text](argument, context),
  );
  if (!result.isFinite()) throw new ExpressionError('domain', `${text} is undefined here`);
  return result;
}

const EVALUATORS = {
  number: ({ text }, { Decimal }) => new Decimal(text.replace('−', '-')),
  constant: ({ text }, { Decimal }) => (text === 'π' ? Decimal.acos(-1) : Decimal.exp(1)),
  group: ({ operand }, context) => evaluateNode(operand, context),
  negation: ({ operand }, context) => evaluateNode(operand, context).neg(),
  percent: ({ operand }, context) => evaluateNode(operand, context).div(100),
  function: evaluateFunction,
  binary: evaluateBinary,
};

export function evaluateNode(node, context) {
  return assertInRange(EVALUATORS[node.type](node, context));
}
