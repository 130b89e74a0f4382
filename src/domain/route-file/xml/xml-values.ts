const TIME_WITHOUT_OFFSET_PATTERN = /[T ][\d.:]+$/;

/** Accepts a decimal comma. NaN for missing or blank text, which `Number` alone reads as 0. */
export function parseXmlNumber(text = ''): number {
  return Number(text) || (text.trim() === '' ? Number.NaN : Number(text.replace(',', '.')));
}

/** A time without an offset is UTC in GPX and TCX, but local time to `Date.parse`. */
export function parseXmlTime(text: string): number | null {
  const value = text.trim();
  const hasOffset = value.endsWith('Z') || !TIME_WITHOUT_OFFSET_PATTERN.test(value);
  return Date.parse(hasOffset ? value : `${value}Z`) || null;
}

export function parseXmlName(text: string): string | null {
  return text.replaceAll(/\s+/g, ' ').trim() || null;
}
