import { CURRENCY_SIGN, formatDecimal, groupDigits } from './number';

export type Unit = 'money' | 'percent' | 'years' | 'months' | 'count';

/** Formats digits as typed on the keypad, keeping a trailing point or zero: "1250" is "S$1,250", "2." is "2.%". */
export function formatEntry(entry: string, unit: Unit): string {
  const digits = entry.replace(/^\d+/, groupDigits);
  switch (unit) {
    case 'money':
      return `${CURRENCY_SIGN}${digits}`;
    case 'percent':
      return `${digits}%`;
    case 'years':
      return `${digits} ${entry === '1' ? 'year' : 'years'}`;
    case 'months':
      return `${digits} ${entry === '1' ? 'month' : 'months'}`;
    case 'count':
      return digits;
  }
}

export function formatQuantity(value: number, unit: Unit): string {
  return formatEntry(formatDecimal(value, unit === 'percent' ? 2 : 0), unit);
}
