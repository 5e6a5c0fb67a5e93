import { convertToIsoDate, formatDate } from './date';
import { formatMoney, formatPercent, formatRatio } from './number';
import { formatEntry, formatQuantity } from './quantity';

describe('formatMoney', () => {
  it.each([
    [0, 'S$0'],
    [999.5, 'S$1,000'],
    [20_000_000, 'S$20,000,000'],
    [-1_234.4, '−S$1,234'],
    [-0.4, 'S$0'],
  ])('formats %d as %s', (amount, expectedText) => {
    expect(formatMoney(amount)).toBe(expectedText);
  });
});

describe('formatPercent', () => {
  it('drops floating-point error and trailing zeros', () => {
    expect(formatPercent(2.600000143)).toBe('2.6%');
  });
});

describe('formatRatio', () => {
  it.each([
    [32.99, '33.0%'],
    [null, '—'],
    [12_345, '>999%'],
  ])('formats %s as %s', (ratioPct, expectedText) => {
    expect(formatRatio(ratioPct)).toBe(expectedText);
  });
});

describe('formatQuantity', () => {
  it.each([
    [1, 'years', '1 year'],
    [36, 'months', '36 months'],
    [1.68, 'percent', '1.68%'],
    [1_234_567, 'money', 'S$1,234,567'],
  ])('formats %d %s as %s', (value, unit, expectedText) => {
    expect(formatQuantity(value, unit)).toBe(expectedText);
  });
});

describe('formatEntry', () => {
  it('keeps a trailing zero while it is typed', () => {
    expect(formatEntry('2.0', 'percent')).toBe('2.0%');
  });
});

describe('dates', () => {
  it('formats an ISO date with the month’s name', () => {
    expect(formatDate('2027-01-01')).toBe('1 Jan 2027');
  });

  it.each([0, 23])('keeps the local calendar date at hour %d', (hour) => {
    expect(convertToIsoDate(new Date(2027, 0, 10, hour, 30))).toBe('2027-01-10');
  });
});
