/** Values are decimal strings throughout, because floating point would merge different digits. */

const MAX_NUMERAL_LENGTH = 30;
const PLAIN_INTEGER = /^[1-9]\d*$/;
const ROUND_THOUSANDS = /^[1-9]\d{0,2}[.,]000$/;
const FORMATS = {
  '.': /^(0|[1-9]\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+|)(?:\.(\d+))?$/,
  ',': /^(0|[1-9]\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d+))?$/,
};

/** Returns `decimal` times ten to the power of `exponent`, without redundant zeros. */
export function shiftDecimal(decimal: string, exponent: number): string {
  if (PLAIN_INTEGER.test(decimal)) return decimal + '0'.repeat(exponent);
  const [integer = '', fraction = ''] = decimal.split('.');
  const shiftedInteger = integer + fraction.slice(0, exponent).padEnd(exponent, '0');
  const shiftedFraction = fraction.slice(exponent).replace(/0+$/, '');
  return (shiftedInteger.replace(/^0+/, '') || '0') + (shiftedFraction && `.${shiftedFraction}`);
}

/**
 * Parses digits with either decimal mark. `decimalMark` decides only where both readings are
 * valid, as in "1.234". Returns null for what is no number, such as "007" or "1.2.3".
 */
export function parseDecimal(numeral: string, decimalMark: '.' | ','): string | null {
  if (numeral.length > MAX_NUMERAL_LENGTH) return null;
  if (PLAIN_INTEGER.test(numeral)) return numeral;
  const otherMark = decimalMark === '.' ? ',' : '.';
  // No one writes three zero decimals, so "18.000" has one reading in every language.
  if (ROUND_THOUSANDS.test(numeral)) return numeral.replace(/\D/, '');
  const match = FORMATS[decimalMark].exec(numeral) ?? FORMATS[otherMark].exec(numeral);
  if (!match) return null;
  const integer = (match[1] ?? '').replace(/\D/g, '');
  return match[2] ? shiftDecimal(`${integer}.${match[2]}`, 0) : integer;
}
