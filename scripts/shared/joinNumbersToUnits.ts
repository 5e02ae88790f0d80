/** Puts a no-break space between each number and its unit, so that "150 m" never splits. */
export function joinNumbersToUnits(text: string): string {
  return text.replace(/(\d) (m|cm|km|kn|kW|N|t|hours|Stunden)\b/g, '$1\u00a0$2');
}
