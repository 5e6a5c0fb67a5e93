export const MONTH_NAMES = [
  'Jan',
  'Feb',
  'Mar',
  'Apr',
  'May',
  'Jun',
  'Jul',
  'Aug',
  'Sep',
  'Oct',
  'Nov',
  'Dec',
];

/** "2027-01-10" is "10 Jan 2027" in every time zone. */
export function formatDate(isoDate: string): string {
  const [year, month, day] = isoDate.split('-').map(Number);
  return `${day} ${MONTH_NAMES[Number(month) - 1]} ${year}`;
}

/** The calendar date of `date` in the device's time zone, as "2027-01-10". */
export function convertToIsoDate(date: Date): string {
  const localTime = date.getTime() - date.getTimezoneOffset() * 60_000;
  return new Date(localTime).toISOString().slice(0, 10);
}

/** The date of an ISO timestamp in the device's time zone, as "10 Jan 2027". */
export function formatTimestamp(isoTimestamp: string): string {
  return formatDate(convertToIsoDate(new Date(isoTimestamp)));
}
