// Intl output varies by operating system and gives "$" for SGD, so the text is built here.

export const CURRENCY_SIGN = 'S$';
const MINUS_SIGN = '−';

export function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

function formatRounded(value: number, prefix: string): string {
  const magnitude = Math.round(Math.abs(value));
  return `${value < 0 && magnitude > 0 ? MINUS_SIGN : ''}${prefix}${groupDigits(String(magnitude))}`;
}

/** "1,234,567", to the nearest whole number. */
export function formatNumber(value: number): string {
  return formatRounded(value, '');
}

/** "S$1,234,567", to the nearest dollar. */
export function formatMoney(amount: number): string {
  return formatRounded(amount, CURRENCY_SIGN);
}

/** "+1,234" or "−1,234", for a whole number other than 0. */
export function formatDifference(difference: number): string {
  return `${difference > 0 ? '+' : ''}${formatNumber(difference)}`;
}

/** At most `maxDecimalPlaces` decimals, with no trailing zero: "2.6". */
export function formatDecimal(value: number, maxDecimalPlaces = 2): string {
  return String(Number(value.toFixed(maxDecimalPlaces)));
}

export function formatPercent(valuePct: number, maxDecimalPlaces = 2): string {
  return `${formatDecimal(valuePct, maxDecimalPlaces)}%`;
}

/** Always one decimal, so that the text keeps its width: "33.0%". A null ratio is "—". */
export function formatRatio(ratioPct: number | null): string {
  if (ratioPct === null) return '—';
  return ratioPct >= 1_000 ? '>999%' : `${ratioPct.toFixed(1)}%`;
}

/** "1 year", "25 years". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
