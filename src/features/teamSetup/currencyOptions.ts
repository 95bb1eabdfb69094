import type { PickerOption } from '../../components/overlays/PickerSheet';
import { sortByName } from '../../core/collections';
import { CURRENCY_NAMES } from './currencyNames';

/** Returns "British Pound (GBP)", or only `code` when it has no bundled name. */
export function formatCurrencyName(code: string): string {
  const name = CURRENCY_NAMES[code];
  return name === undefined ? code : `${name} (${code})`;
}

function createOptions(codes: Iterable<string>, groupTitle: string): PickerOption<string>[] {
  const options = Array.from(codes, (code) => ({
    value: code,
    label: formatCurrencyName(code),
    groupTitle,
  }));
  return sortByName(options, ({ label }) => label);
}

/** Lists each currency once, with `suggestedCodes` first. */
export function listCurrencyOptions(suggestedCodes: (string | null)[]): PickerOption<string>[] {
  const suggestions = new Set(suggestedCodes.filter((code) => code !== null));
  const otherCodes = Object.keys(CURRENCY_NAMES).filter((code) => !suggestions.has(code));
  return [...createOptions(suggestions, 'Suggested'), ...createOptions(otherCodes, 'A to Z')];
}
