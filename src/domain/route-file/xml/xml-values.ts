/** NaN for missing or blank text, which `Number` alone reads as 0. */
export function parseXmlNumber(text = ''): number {
  const value = Number(text);
  return value === 0 && text.trim() === '' ? Number.NaN : value;
}

export function parseXmlTime(text: string): number | null {
  const time = Date.parse(text.trim());
  return Number.isNaN(time) ? null : time;
}

export function parseXmlName(text: string): string | null {
  return text.replaceAll(/\s+/g, ' ').trim() || null;
}
