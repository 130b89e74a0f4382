import { round } from 'es-toolkit';

export type ParsedDecimal = { value: number; error: null } | { value: null; error: string };

const DECIMAL_PATTERN = /^-?(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;
/** "1,250" and "1.250" are each 1250 in one country and 1.25 in another. */
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads a typed number with a decimal point or comma. `error` is a message for the rider. */
export function parseDecimal(text: string): ParsedDecimal {
  // NFKC maps the full-width digits of East Asian keyboards to ASCII.
  const normalizedText = text.normalize('NFKC').trim().replace('−', '-');
  if (!DECIMAL_PATTERN.test(normalizedText)) {
    return { value: null, error: 'Enter a number, such as 12 or 12.5.' };
  }
  const value = Number(normalizedText.replace(',', '.'));
  if (AMBIGUOUS_PATTERN.test(normalizedText)) {
    const groupedReading = normalizedText.replace(/[.,]/, '');
    return {
      value: null,
      error: `Is that ${groupedReading} or ${round(value, 2)}? Enter one of those.`,
    };
  }
  return { value, error: null };
}
