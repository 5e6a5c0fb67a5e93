import { convertToIsoDate } from '../../../format/date';
import { deleteExpiredFiles } from '../../../services/deleteExpiredFiles';
import type { Files, PickedFile, Services } from '../../../services/Services';
import {
  MAX_BACKUP_SIZE_BYTES,
  parseBackup,
  StorageError,
  type Backup,
  type Storage,
} from '../../../storage';

export async function shareBackup(storage: Storage, services: Services) {
  const { files, sharing, clock } = services;
  await deleteExpiredFiles(services, 'backups');
  const fileName = `property-planner-backup-${convertToIsoDate(clock.getCurrentDate())}.json`;
  const uri = await files.writeText('backups', fileName, await storage.createBackup());
  await sharing.shareFile(uri, { fileType: 'JSON', dialogTitle: 'Save or send your backup' });
}

function throwUnreadable(cause: unknown): never {
  throw new StorageError({ code: 'BACKUP_UNREADABLE' }, { cause });
}

async function readBackup(files: Files, { uri, sizeBytes }: PickedFile): Promise<Backup> {
  if (sizeBytes > MAX_BACKUP_SIZE_BYTES) throw new StorageError({ code: 'BACKUP_TOO_LARGE' });
  return parseBackup(await files.readText(uri).catch(throwUnreadable));
}

/** Resolves to null when the user cancels, and rejects with a `StorageError` for a file that cannot be restored. */
export async function pickBackup(files: Files): Promise<Backup | null> {
  const file = await files.pickFile().catch(throwUnreadable);
  if (!file) return null;
  // The picker's copy holds client data. Failing to delete it does not affect the restore.
  return readBackup(files, file).finally(() => files.deleteFile(file.uri).catch(() => {}));
}
