/** Returns `text` without letter case, accents or curly apostrophes, for comparing. */
export function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '');
}

/**
 * Returns a function that lists the items whose texts contain every word of `query`. It keeps each
 * item's normalised texts for later keystrokes, so items must be immutable.
 */
export function createSearch<Item extends object>(
  listTexts: (item: Item) => (string | null | undefined)[],
): <Match extends Item>(items: readonly Match[], query: string) => Match[] {
  const searchedTextByItem = new WeakMap<Item, string>();

  function getSearchedText(item: Item): string {
    let text = searchedTextByItem.get(item);
    if (text === undefined) {
      text = normalizeForSearch(listTexts(item).join(' '));
      searchedTextByItem.set(item, text);
    }
    return text;
  }

  return (items, query) => {
    const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
    return items.filter((item) => words.every((word) => getSearchedText(item).includes(word)));
  };
}

/** Returns "1 hazard" or "2 hazards". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that have text into one line: "Mill House · 14 Mill Lane, Ludlow". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  const text = parts.filter(Boolean).join(' · ');
  return text.includes('\n') ? text.replace(/,?\s*\n\s*/g, ', ') : text;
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
