import type { z } from 'zod';
import { StorageError } from '../StorageError';

/** The version of every stored record. docs/storage.md says when and how to raise it. */
export const SCHEMA_VERSION = 1;

export type UnreadableReason = 'CORRUPT' | 'INVALID_VALUE' | 'NEWER_VERSION';

export type Decoded<Value> = { isValid: true; value: Value } | { isValid: false; reason: UnreadableReason };

export const CORRUPT_RECORD: Decoded<never> = { isValid: false, reason: 'CORRUPT' };

/** Returns undefined for anything but a string of valid JSON. */
export function parseJson(text: unknown): unknown {
  try {
    return typeof text === 'string' ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isNewerVersion(schemaVersion: unknown): boolean {
  return typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION;
}

/** Checks `record.schemaVersion`, then validates the other fields against `schema`. */
export function decodeRecord<Value>(record: unknown, schema: z.ZodType<Value>): Decoded<Value> {
  if (!isRecord(record)) return CORRUPT_RECORD;
  const { schemaVersion, ...fields } = record;
  if (isNewerVersion(schemaVersion)) return { isValid: false, reason: 'NEWER_VERSION' };
  if (schemaVersion !== SCHEMA_VERSION || Object.values(fields).includes(undefined)) {
    return CORRUPT_RECORD;
  }
  const result = schema.safeParse(fields);
  return result.success ? { isValid: true, value: result.data } : { isValid: false, reason: 'INVALID_VALUE' };
}

export function encodeRecord(fields: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...fields });
}

/** The path of the first issue, such as `property.price`. */
export function getFieldPath({ issues: [issue] }: z.ZodError): string {
  const unknownKeys = issue?.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
  return [...(issue?.path ?? []), ...unknownKeys].join('.');
}

export function assertValid<Value>(value: Value, schema: z.ZodType<Value>) {
  const { error } = schema.safeParse(value);
  if (error)
    throw new StorageError({ code: 'INVALID_VALUE', fieldPath: getFieldPath(error) }, { cause: error });
}
