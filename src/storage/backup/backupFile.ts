import { z } from 'zod';
import { profileSchema, type Profile } from '../../domain';
import { getFieldPath, isNewerVersion, isRecord, parseJson, SCHEMA_VERSION } from '../formats/decoding';
import { editedRulesSchema } from '../formats/editedRules';
import { preparedBySchema } from '../formats/preparedBy';
import { MAX_PROFILE_COUNT } from '../savedState';
import { StorageError } from '../StorageError';

export const MAX_BACKUP_SIZE_BYTES = 10_000_000;

const FORMAT_ID = 'sg-property-planner-backup';

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  createdAt: z.iso.datetime(),
  profiles: z.array(z.unknown()),
});

const settingsSchema = z.object({
  rules: editedRulesSchema.nullable(),
  preparedBy: preparedBySchema.nullable(),
});

export interface Backup extends z.infer<typeof settingsSchema> {
  createdAt: string;
  profiles: readonly Profile[];
}

/** The result is ASCII, so that names survive an editor that saves it in a legacy encoding. */
export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: FORMAT_ID, schemaVersion: SCHEMA_VERSION, ...backup }, null, 2).replace(
    /[\u0080-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function parseProfile(value: unknown, index: number): Profile {
  const { data, error } = profileSchema.safeParse(value);
  if (!error) return data;
  throw new StorageError({
    code: 'BACKUP_INVALID_PROFILE',
    profileNumber: index + 1,
    profileName: isRecord(value) && typeof value.name === 'string' ? value.name : null,
    fieldPath: getFieldPath(error),
  });
}

/** Throws a `StorageError` whose code starts with `BACKUP_` unless the whole file is valid. */
export function parseBackup(text: string): Backup {
  // `trim` also removes a byte order mark.
  const document = parseJson(text.trim());
  if (document === undefined && text.includes(FORMAT_ID)) throw new StorageError({ code: 'BACKUP_DAMAGED' });
  if (!isRecord(document) || document.format !== FORMAT_ID)
    throw new StorageError({ code: 'BACKUP_WRONG_FILE' });
  if (isNewerVersion(document.schemaVersion)) throw new StorageError({ code: 'BACKUP_NEWER_VERSION' });

  const envelope = envelopeSchema.safeParse(document);
  if (envelope.error) throw new StorageError({ code: 'BACKUP_DAMAGED' }, { cause: envelope.error });
  const { createdAt, profiles } = envelope.data;
  if (profiles.length > MAX_PROFILE_COUNT) {
    throw new StorageError({ code: 'BACKUP_EXCEEDS_PROFILE_LIMIT', resultingCount: profiles.length });
  }

  const settings = settingsSchema.safeParse(document);
  if (settings.error) {
    throw new StorageError({ code: 'BACKUP_INVALID_SETTINGS', fieldPath: getFieldPath(settings.error) });
  }
  return { createdAt, ...settings.data, profiles: profiles.map(parseProfile) };
}
