import { serializeBackup, type Backup } from '../src/storage/backup/backupFile';

export function buildBackupText(overrides: Partial<Backup> = {}): string {
  return serializeBackup({
    createdAt: '2027-01-09T10:00:00.000Z',
    rules: null,
    preparedBy: null,
    profiles: [],
    ...overrides,
  });
}
