/**
 * Returns the form in which texts and queries are compared: lower case, without accents, and with
 * "ae", "oe" and "ue" reduced like "ä", "ö" and "ü", so that "Waedenswil" finds "Wädenswil".
 */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e+/g, '$1');
}

export interface SearchEntry<Item> {
  item: Item;
  normalizedText: string;
}

/** Normalises the text of every item once, so that a keystroke costs only substring tests. */
export function createSearchEntries<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): SearchEntry<Item>[] {
  return items.map((item) => ({ item, normalizedText: normalizeSearchText(getText(item)) }));
}

/** Returns the items whose text contains every word of `query`; all items for a blank query. */
export function searchEntries<Item>(entries: readonly SearchEntry<Item>[], query: string): Item[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return entries
    .filter(({ normalizedText }) => words.every((word) => normalizedText.includes(word)))
    .map(({ item }) => item);
}
