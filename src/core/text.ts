/** Returns `text` without letter case, accents or curly apostrophes, for comparing. */
export function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '');
}

/** Returns a test for whether every word of `query` occurs in one of the given texts. */
export function createSearchMatcher(
  query: string,
): (...texts: (string | null | undefined)[]) => boolean {
  const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  return (...texts) => {
    if (words.length === 0) return true;
    const searchedText = normalizeForSearch(texts.join(' '));
    return words.every((word) => searchedText.includes(word));
  };
}

/** Returns "1 hazard" or "2 hazards". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that have text into one line: "Mill House · 14 Mill Lane, Ludlow". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts
    .filter(Boolean)
    .join(' · ')
    .replace(/,?\s*\n\s*/g, ', ');
}

/** Adds a word joiner after each hyphen, so that a line does not break inside "R-0412". */
export function preventHyphenBreaks(text: string): string {
  return text.replace(/-/g, '-\u2060');
}

/** Returns "Sam", "Sam and Tom" or "Sam, Tom and Priya". Hermes has no `Intl.ListFormat`. */
export function joinWithAnd(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

/** Returns "52.36760, -2.71390". Five decimals resolve about 1 m. */
export function formatCoordinates(latitude: number, longitude: number): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}
