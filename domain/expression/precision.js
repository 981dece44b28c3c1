// The digits that Big Calc computes with, and the treatment of rounding error in the last of them.

export const WORKING_PRECISION = 50;

// The digits beyond this count may hold accumulated rounding error, as in 1÷3×3 = 0.99…9.
const RELIABLE_DIGIT_COUNT = 45;

export function dropUnreliableDigits(value) {
  return value.toSignificantDigits(RELIABLE_DIGIT_COUNT);
}

/** Reports whether difference is only the rounding error of a value as large as reference. */
export function isRoundingError(difference, reference) {
  return difference.isZero() || reference.e - difference.e >= RELIABLE_DIGIT_COUNT - 1;
}
