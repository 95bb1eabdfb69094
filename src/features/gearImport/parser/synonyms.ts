import { normalizeForSearch } from '../../../core/text';

/** Returns `text` without letter case, accents, plural endings, spaces or punctuation. */
export function normalizeTerm(text: string): string {
  return normalizeForSearch(text)
    .replace(/(ss|ch)es\b|([a-z]{2}[a-rt-z])s(?![a-z])/g, '$1$2')
    .replace(/[^a-z0-9]/g, '');
}

/** `synonyms` is a comma-separated list. */
export function listTerms(synonyms: string): string[] {
  return synonyms.split(',').map(normalizeTerm);
}

export function createSynonymLookup<Value>(
  entries: readonly (readonly [value: Value, synonyms: string])[],
): (text: string) => Value | undefined {
  const valueByTerm = new Map(
    entries.flatMap(([value, synonyms]) =>
      listTerms(synonyms).map((term) => [term, value] as const),
    ),
  );
  return (text) => valueByTerm.get(normalizeTerm(text));
}
