import type { TextInputProps } from 'react-native';
import { z } from 'zod';
import { MAX_PREPARED_BY_LENGTH, type PreparedBy } from '../../../storage';

export interface DetailField {
  key: keyof PreparedBy;
  label: string;
  inputProps: Pick<TextInputProps, 'autoCapitalize' | 'autoComplete' | 'inputMode' | 'placeholder'>;
  /** Normalises and validates text that is trimmed and not empty. */
  schema: z.ZodType<string, string>;
}

/** A phone's contacts app wraps a copied number in invisible direction marks. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e]/g;
const MIN_PHONE_DIGIT_COUNT = 8;

const textSchema = z
  .string()
  .max(MAX_PREPARED_BY_LENGTH, `Use ${MAX_PREPARED_BY_LENGTH} characters or fewer.`);

export const DETAIL_FIELDS: DetailField[] = [
  {
    key: 'name',
    label: 'Name',
    inputProps: { autoCapitalize: 'words', autoComplete: 'name' },
    schema: textSchema,
  },
  {
    key: 'agency',
    label: 'Agency',
    inputProps: { autoCapitalize: 'words', autoComplete: 'organization' },
    schema: textSchema,
  },
  {
    key: 'ceaNumber',
    label: 'CEA number',
    inputProps: { autoCapitalize: 'characters', autoComplete: 'off', placeholder: 'Like R012345A' },
    // A salesperson's registration number has six digits, and an agency's licence number has seven.
    schema: z
      .string()
      .overwrite((text) => text.replace(/\s/g, '').toUpperCase())
      .regex(/^[A-Z]\d{6,7}[A-Z]$/, 'Enter a letter, the digits and a letter, like R012345A.'),
  },
  {
    key: 'phone',
    label: 'Phone',
    inputProps: { inputMode: 'tel', autoComplete: 'tel' },
    schema: textSchema.refine(
      (text) => text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
      `Enter a number with at least ${MIN_PHONE_DIGIT_COUNT} digits.`,
    ),
  },
  {
    key: 'email',
    label: 'Email',
    inputProps: { inputMode: 'email', autoCapitalize: 'none', autoComplete: 'email' },
    schema: textSchema.pipe(z.email('Enter an address like name@example.com.')),
  },
];

export interface ParsedDetails {
  /** The stored details, with each valid entry applied. */
  details: PreparedBy;
  errors: Partial<PreparedBy>;
}

/** An entry that equals its stored value is not validated, since a restored backup may hold any text. */
export function parseDetails(entries: PreparedBy, storedDetails: PreparedBy): ParsedDetails {
  const details = { ...storedDetails };
  const errors: Partial<PreparedBy> = {};
  for (const { key, schema } of DETAIL_FIELDS) {
    if (entries[key] === storedDetails[key]) continue;
    const text = entries[key].replace(DIRECTION_MARKS, '').trim();
    const result = (text === '' ? textSchema : schema).safeParse(text);
    if (result.success) details[key] = result.data;
    else errors[key] = result.error.issues[0]?.message;
  }
  return { details, errors };
}
