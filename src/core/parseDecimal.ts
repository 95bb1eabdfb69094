import type { LocaleSettings } from './locale';

// The whole part is plain digits, or groups of three with one kind of separator.
const PATTERN_BY_DECIMAL_SEPARATOR = {
  '.': /^(\d*|[1-9]\d{0,2}([,\s'’])\d{3}(?:\2\d{3})*)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}([.\s'’])\d{3}(?:\2\d{3})*)(?:,(\d*))?$/,
};

/**
 * Reads a non-negative number as people type it, or returns null. The phone's own convention is
 * tried first, so in English `1,000` is one thousand, and `85,50` is still 85.5.
 */
export function parseDecimal(
  text: string,
  decimalSeparator: LocaleSettings['decimalSeparator'],
): number | null {
  const numberText = text.replace(/^\s*[£$€]|[£$€]\s*$/, '').trim();
  const match =
    PATTERN_BY_DECIMAL_SEPARATOR[decimalSeparator].exec(numberText) ??
    PATTERN_BY_DECIMAL_SEPARATOR[decimalSeparator === '.' ? ',' : '.'].exec(numberText);
  if (match === null) return null;

  const [, wholePart = '', , fractionPart = ''] = match;
  if (wholePart === '' && fractionPart === '') return null;
  return Number(`0${wholePart.replace(/\D/g, '')}.${fractionPart}`);
}
