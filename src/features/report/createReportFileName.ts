import { convertToIsoDate } from '../../format/date';

/** In code points of up to 4 bytes each, which keeps the file name within a file system's 255 bytes. */
const MAX_NAME_LENGTH = 40;
/** Runs of letters, with their combining marks, and digits, in any script. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/**
 * "Client-A-2027-01-10-1430.pdf". The time keeps a later report from replacing a file that a mail draft has
 * yet to read.
 */
export function createReportFileName(profileName: string | null, preparedAt: Date): string {
  const words = [...(profileName ?? '')].slice(0, MAX_NAME_LENGTH).join('').match(WORD_PATTERN) ?? [
    'Property',
    'plan',
  ];
  const time = [preparedAt.getHours(), preparedAt.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join('');
  return `${[...words, convertToIsoDate(preparedAt), time].join('-')}.pdf`;
}
