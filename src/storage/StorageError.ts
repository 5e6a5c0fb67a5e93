/** Why a write or a backup file was refused. Stored data is unchanged after each of them. */
export type StorageFailure =
  | { code: 'WRITE_FAILED' | 'DISK_FULL' }
  | { code: 'NAME_EMPTY' | 'NAME_TOO_LONG' }
  | { code: 'NAME_TAKEN'; existingName: string }
  | { code: 'PROFILE_NOT_FOUND' | 'PROFILE_LIMIT_REACHED' }
  | { code: 'INVALID_VALUE'; fieldPath: string }
  /** Saving would destroy stored rules that this version cannot read. `resetRules` removes them. */
  | { code: 'STORED_RULES_UNREADABLE' }
  | { code: 'BACKUP_TOO_LARGE' | 'BACKUP_UNREADABLE' }
  | { code: 'BACKUP_WRONG_FILE' | 'BACKUP_DAMAGED' | 'BACKUP_NEWER_VERSION' }
  | { code: 'BACKUP_INVALID_PROFILE'; profileNumber: number; profileName: string | null; fieldPath: string }
  | { code: 'BACKUP_INVALID_SETTINGS'; fieldPath: string }
  | { code: 'BACKUP_EXCEEDS_PROFILE_LIMIT'; resultingCount: number };

export class StorageError extends Error {
  readonly failure: StorageFailure;

  constructor(failure: StorageFailure, options?: ErrorOptions) {
    super(`Storage operation failed: ${JSON.stringify(failure)}`, options);
    this.name = 'StorageError';
    this.failure = failure;
  }
}

/** Classifies any rejection of a storage operation. */
export function getStorageFailure(error: unknown): StorageFailure {
  if (error instanceof StorageError) return error.failure;
  // The text of SQLITE_FULL. expo-sqlite passes on SQLite's message but gives every error the same code.
  return { code: String(error).includes('database or disk is full') ? 'DISK_FULL' : 'WRITE_FAILED' };
}
