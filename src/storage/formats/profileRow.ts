import type { Row } from 'tinybase';
import { profileSchema, type Profile } from '../../domain';
import { decodeRecord, parseJson, SCHEMA_VERSION, type Decoded } from './decoding';

const COLUMN_NAMES = ['schemaVersion', ...Object.keys(profileSchema.shape).filter((name) => name !== 'id')];

/** Every cell is JSON text, because the persister alters booleans and some bare strings. The row id is `profile.id`. */
export function encodeProfileRow(profile: Profile): Row {
  const record: Record<string, unknown> = { schemaVersion: SCHEMA_VERSION, ...profile };
  return Object.fromEntries(COLUMN_NAMES.map((name) => [name, JSON.stringify(record[name])]));
}

export function decodeProfileRow(id: string, row: Row): Decoded<Profile> {
  const fields = Object.fromEntries(COLUMN_NAMES.map((name) => [name, parseJson(row[name])]));
  return decodeRecord({ id, ...fields }, profileSchema);
}
