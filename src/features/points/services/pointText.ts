/** Control characters and unpaired surrogates, which XML 1.0 and so GPX cannot hold. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

export function countCodePoints(text: string): number {
  return text.replace(SURROGATE_PAIRS, '.').length;
}

/** Returns the first `maxLength` code points of `text`. */
export function truncateCodePoints(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A code point has at most two UTF-16 units, so the rest of a long text need not be split.
  return [...text.slice(0, maxLength * 2)].slice(0, maxLength).join('');
}

/** Replaces each character that an export could not carry with a space. */
export function replaceNonXmlCharacters(text: string): string {
  return text.replace(NON_XML_CHARACTERS, ' ');
}
