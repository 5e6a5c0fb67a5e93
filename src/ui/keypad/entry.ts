import type { NumberRange } from '../numberInput';

export type KeypadKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '000' | '.' | 'DELETE';

/** Returns the text after `key`. The integer part may pass the maximum by one digit, so that it is clamped and not cut. */
export function applyKey(entry: string, key: KeypadKey, range: NumberRange): string {
  if (key === 'DELETE') return entry.slice(0, -1);
  if (key === '.') return entry.includes('.') ? entry : `${entry || '0'}.`;

  const [integerDigits = '', decimalDigits] = `${entry}${key}`.replace(/^0+(?=\d)/, '').split('.');
  const keptIntegerDigits = integerDigits.slice(0, String(Math.floor(range.max)).length + 1);
  if (decimalDigits === undefined) return keptIntegerDigits;
  return `${keptIntegerDigits}.${decimalDigits.slice(0, range.decimalPlaces)}`;
}

export function isEntryInRange(entry: string, { min, max }: NumberRange): boolean {
  return entry !== '' && Number(entry) >= min && Number(entry) <= max;
}

export function clampEntry(entry: string, { min, max }: NumberRange): number {
  return Math.min(max, Math.max(min, Number(entry)));
}
