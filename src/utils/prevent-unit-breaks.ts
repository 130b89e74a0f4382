/** Keeps each number on one line with the unit that follows it. */
export function preventUnitBreaks(text: string): string {
  return text.replaceAll(/(\d) /g, '$1\u00A0');
}
