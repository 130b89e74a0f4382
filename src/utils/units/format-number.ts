function groupThousands(digits: string): string {
  return digits.length > 3 ? `${groupThousands(digits.slice(0, -3))},${digits.slice(-3)}` : digits;
}

/**
 * Rounds to at most `maxFractionDigits`, groups thousands and never yields a negative zero.
 * Avoids `Intl.NumberFormat`, which calls into native code for each value on Hermes.
 */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  const factor = 10 ** maxFractionDigits;
  const magnitude = Math.round(Math.abs(value) * factor) / factor;
  const sign = value < 0 && magnitude > 0 ? '−' : '';
  const integerDigits = String(Math.trunc(magnitude));
  return sign + groupThousands(integerDigits) + String(magnitude).slice(integerDigits.length);
}
