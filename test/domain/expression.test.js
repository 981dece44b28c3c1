import { evaluateExpression } from '@/domain/expression';

test.each([
  ['2^10', '1024'],
  ['−3^2', '-9'],
  ['2^3^2', '512'],
  ['2^−2', '0.25'],
  ['2(3+4)', '14'],
  ['2π', '6.28318530717959'],
  ['2×(3+(4', '14'],
  ['1+2×3−4÷2', '5'],
  ['100−10%', '90'],
  ['200×10%', '20'],
  ['50%', '0.5'],
  ['164+(265−20%)', '376'],
  ['1980×3−10%', '5346'],
  ['0.1+0.2', '0.3'],
  ['1÷3×3', '1'],
  ['1÷3×3−1', '0'],
  ['ln(1÷3×3)', '0'],
  ['√(2)^2−2', '0'],
  ['√9+1', '4'],
  ['2÷3', '0.666666666666667'],
  ['10^−30', '1E-30'],
  ['10^20', '1E20'],
  ['1E20+1−1E20', '1'],
  ['999999999999999', '999999999999999'],
  ['999999999999999+1', '1E15'],
  ['10^999', '1E999'],
  ['0×−1', '0'],
  ['cos(90)', '0'],
  ['sin(30)', '0.5'],
  ['sin(−270)', '1'],
  ['sin(1E−30)', '1.74532925199433E-32'],
  ['tan(45)', '1'],
  ['asin(0.5)', '30'],
  ['acos(−1)', '180'],
  ['atan(1)', '45'],
  ['ln(e)', '1'],
  ['log(1000)', '3'],
  ['e^2', '7.38905609893065'],
])('evaluates %s to %s in degrees', (expression, expectedValue) => {
  expect(evaluateExpression(expression, { angleUnit: 'degrees' }).value).toBe(expectedValue);
});

test.each([
  ['sin(π)', '0'],
  ['sin(1000000π)', '0'],
  ['cos(π÷2)', '0'],
  ['cos(π)', '-1'],
  ['sin(1)', '0.841470984807897'],
  ['sin(3.14159265358979)', '3.23846264338328E-15'],
  ['atan(1)×4−π', '0'],
])('evaluates %s to %s in radians', (expression, expectedValue) => {
  expect(evaluateExpression(expression, { angleUnit: 'radians' }).value).toBe(expectedValue);
});

test.each([
  ['5÷0', 'divisionByZero'],
  ['√(−1)', 'domain'],
  ['ln(0)', 'domain'],
  ['tan(90)', 'domain'],
  ['asin(2)', 'domain'],
  ['(−8)^0.5', 'domain'],
  ['9^9^9', 'outOfRange'],
  ['10^999×2', 'outOfRange'],
  ['0.1^1E999', 'outOfRange'],
  ['sin(1E2000)', 'outOfRange'],
  ['1E99999999999999999999', 'outOfRange'],
  ['', 'syntax'],
  ['2+', 'syntax'],
  ['2)', 'syntax'],
  ['1.2.3', 'syntax'],
  ['2 3', 'syntax'],
  ['2+x', 'syntax'],
  ['1,000', 'syntax'],
])('rejects %j with %s', (expression, errorCode) => {
  expect(evaluateExpression(expression, { angleUnit: 'degrees' })).toEqual({ errorCode });
});

test('rejects an expression of 501 characters', () => {
  expect(evaluateExpression('1'.repeat(501), { angleUnit: 'degrees' })).toEqual({
    errorCode: 'tooLong',
  });
});

test('returns more digits in unroundedValue than in value', () => {
  expect(evaluateExpression('1÷3', { angleUnit: 'degrees' }).unroundedValue).toBe(
    `0.${'3'.repeat(50)}`,
  );
});
