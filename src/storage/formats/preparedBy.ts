import { z } from 'zod';

export const MAX_PREPARED_BY_LENGTH = 100;

const detailSchema = z.string().max(MAX_PREPARED_BY_LENGTH);

/** The agent's details for the report. An empty string is a detail that is not set. */
export const preparedBySchema = z.strictObject({
  name: detailSchema,
  agency: detailSchema,
  ceaNumber: detailSchema,
  phone: detailSchema,
  email: detailSchema,
});

export type PreparedBy = z.infer<typeof preparedBySchema>;

export const EMPTY_PREPARED_BY: PreparedBy = { name: '', agency: '', ceaNumber: '', phone: '', email: '' };
