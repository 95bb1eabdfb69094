import type { Formatter } from '../../core/formatter';
import type { LocaleSettings } from '../../core/locale';
import { parseDecimal } from '../../core/parseDecimal';
import { MAX_CIRCUMFERENCE_CM } from '../../domain/rules/diameter';
import {
  DENSITY_RANGE_KG_M3,
  LOG_DIAMETER_RANGE_CM,
  LOG_LENGTH_RANGE_M,
} from '../../domain/rules/logWeight';

export type DiameterUnit = 'cm' | 'in';

export const CM_PER_UNIT: Record<DiameterUnit, number> = { cm: 1, in: 2.54 };
const METRES_PER_INCH = CM_PER_UNIT.in / 100;
const INCHES_PER_FOOT = 12;

export interface Measurement {
  /** In the metric unit of its range. Null when the text is blank or invalid. */
  value: number | null;
  /** A valid value in the unit that was typed, such as "16 in". */
  label?: string;
  errorMessage?: string;
  /** Further digits could still make the value valid. */
  isBelowRange?: boolean;
}

interface Range {
  min: number;
  max: number;
}

interface MeasurementRule {
  /** In metric units. */
  range: Range;
  /** Converts the typed amount to the unit of `range`. */
  scale: number;
  formatAmount: (amount: number) => string;
}

interface MeasurementParser {
  parseCircumference: (text: string, unit: DiameterUnit) => Measurement;
  parseEndDiameter: (text: string, unit: DiameterUnit) => Measurement;
  parseMetricLength: (text: string) => Measurement;
  parseImperialLength: (feetText: string, inchesText: string) => Measurement;
  parseDensity: (text: string) => Measurement;
}

/** Rounds converted limits inwards, so that both numbers in the message are accepted. */
function describeRange({ range, scale, formatAmount }: MeasurementRule): string {
  const minAmount = Math.ceil((range.min / scale) * 10) / 10;
  const maxAmount = Math.floor((range.max / scale) * 10) / 10;
  if (minAmount === 0) return `Enter more than 0 and at most ${formatAmount(maxAmount)}`;
  return `Enter ${formatAmount(minAmount)} to ${formatAmount(maxAmount)}`;
}

/** `amount` is null for blank text and NaN for text that is not a number. Zero is never valid. */
function validateAmount(amount: number | null, rule: MeasurementRule): Measurement {
  if (amount === null) return { value: null };

  const value = amount * rule.scale;
  const isBelowRange = value === 0 || value < rule.range.min;
  if (Number.isNaN(value) || isBelowRange || value > rule.range.max) {
    return { value: null, errorMessage: describeRange(rule), isBelowRange };
  }
  return { value, label: rule.formatAmount(amount) };
}

export function createMeasurementParser(
  locale: LocaleSettings,
  { formatNumber }: Formatter,
): MeasurementParser {
  function parseAmount(text: string): number | null {
    // A lone separator is the start of a number such as ".5".
    if (/^\s*[.,]?\s*$/.test(text)) return null;
    return parseDecimal(text, locale.decimalSeparator) ?? NaN;
  }

  function parseMeasurement(text: string, range: Range, unit: string, scale = 1): Measurement {
    const formatAmount = (amount: number): string => `${formatNumber(amount)} ${unit}`;
    // Pasted text often ends with the unit.
    const numberText = text.trim().replace(new RegExp(`${unit}$`), '');
    return validateAmount(parseAmount(numberText), { range, scale, formatAmount });
  }

  function formatFeetAndInches(totalInches: number): string {
    const feet = Math.floor(totalInches / INCHES_PER_FOOT);
    const inches = totalInches % INCHES_PER_FOOT;
    const parts = [feet > 0 && `${feet} ft`, inches > 0 && `${formatNumber(inches)} in`];
    return parts.filter(Boolean).join(' ');
  }

  function parseImperialLength(feetText: string, inchesText: string): Measurement {
    const feet = parseAmount(feetText);
    const inches = parseAmount(inchesText);
    const isBlank = feet === null && inches === null;
    return validateAmount(isBlank ? null : (feet ?? 0) * INCHES_PER_FOOT + (inches ?? 0), {
      range: LOG_LENGTH_RANGE_M,
      scale: METRES_PER_INCH,
      formatAmount: formatFeetAndInches,
    });
  }

  return {
    parseCircumference: (text, unit) =>
      parseMeasurement(text, { min: 0, max: MAX_CIRCUMFERENCE_CM }, unit, CM_PER_UNIT[unit]),
    parseEndDiameter: (text, unit) =>
      parseMeasurement(text, LOG_DIAMETER_RANGE_CM, unit, CM_PER_UNIT[unit]),
    parseMetricLength: (text) => parseMeasurement(text, LOG_LENGTH_RANGE_M, 'm'),
    parseImperialLength,
    parseDensity: (text) => parseMeasurement(text, DENSITY_RANGE_KG_M3, 'kg/m³'),
  };
}
