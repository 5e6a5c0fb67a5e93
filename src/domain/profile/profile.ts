import { z } from 'zod';
import { planInputSchema } from './planInput';
import { saleWorksheetSchema } from './saleWorksheet';

/** Counted in Unicode code points. */
export const MAX_PROFILE_NAME_LENGTH = 60;

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Two profile names are duplicates when their keys are equal. */
export function getProfileNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

const profileNameSchema = z
  .string()
  .refine((name) => name.trim() !== '' && countCodePoints(name) <= MAX_PROFILE_NAME_LENGTH, {
    error: `name must have 1 to ${MAX_PROFILE_NAME_LENGTH} code points and not be blank`,
  });

/** Compiled, because start-up validates every saved profile. zod interprets it on an engine without `new Function`. */
export const profileSchema = z.compile(
  planInputSchema.safeExtend({
    id: z.uuid(),
    name: profileNameSchema,
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    saleWorksheet: saleWorksheetSchema.nullable(),
  }),
);

export type Profile = z.infer<typeof profileSchema>;
