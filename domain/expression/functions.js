// The scientific functions. Each takes a Decimal and { Decimal, angleUnit }.
import { ExpressionError } from './expressionError';
import { isRoundingError } from './precision';

// A larger angle leaves too few digits after its whole revolutions are removed.
const MAX_ANGLE = '1e25';
const SINES_OF_RIGHT_ANGLES = [0, 1, 0, -1];

function getRightAngle({ Decimal, angleUnit }) {
  return angleUnit === 'degrees' ? new Decimal(90) : Decimal.acos(0);
}

/** Returns sin(angle + rightAngleOffset right angles), exact at every multiple of a right angle. */
function calculateSine(angle, context, rightAngleOffset = 0) {
  const { Decimal } = context;
  if (angle.abs().gte(MAX_ANGLE)) {
    throw new ExpressionError('outOfRange', `Angle is not below ${MAX_ANGLE}`);
  }
  const rightAngleCount = angle.div(getRightAngle(context)).plus(rightAngleOffset);
  const nearestCount = rightAngleCount.round();
  if (isRoundingError(rightAngleCount.minus(nearestCount), rightAngleCount)) {
    return new Decimal(SINES_OF_RIGHT_ANGLES[nearestCount.mod(4).plus(4).mod(4).toNumber()]);
  }
  return rightAngleCount.mod(4).times(Decimal.acos(0)).sin();
}

function calculateCosine(angle, context) {
  return calculateSine(angle, context, 1);
}

function convertFromRadians(radians, context) {
  return radians.div(context.Decimal.acos(0)).times(getRightAngle(context));
}

export const FUNCTIONS = {
  sin: calculateSine,
  cos: calculateCosine,
  tan: (angle, context) => calculateSine(angle, context).div(calculateCosine(angle, context)),
  asin: (value, context) => convertFromRadians(value.asin(), context),
  acos: (value, context) => convertFromRadians(value.acos(), context),
  atan: (value, context) => convertFromRadians(value.atan(), context),
  ln: (value) => value.ln(),
  log: (value) => value.log(10),
  '√': (value) => value.sqrt(),
};
