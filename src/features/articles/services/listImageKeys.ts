/** Returns the distinct targets of the `![Caption](key)` images in `markdown`, in their order. */
export function listImageKeys(markdown: string): string[] {
  const matches = markdown.matchAll(/!\[[^\]]*\]\(([^\s)]+)/g);
  return [...new Set(Array.from(matches, ([, key = '']) => key))];
}
