import { MAX_PROFILE_NAME_LENGTH } from '../domain';
import { formatNumber } from '../format/number';
import { MAX_BACKUP_SIZE_BYTES, MAX_PROFILE_COUNT, type StorageFailure } from '../storage';

const PROFILE_LIMIT = formatNumber(MAX_PROFILE_COUNT);

/** The cause, and what the user can do about it. */
export function describeStorageFailure(failure: StorageFailure): string {
  switch (failure.code) {
    case 'WRITE_FAILED':
      return 'Your phone couldn’t store this change. Nothing has been lost.';
    case 'DISK_FULL':
      return 'Your phone’s storage is full. Nothing has been lost. Free some space and try again.';
    case 'NAME_EMPTY':
      return 'Enter a name.';
    case 'NAME_TOO_LONG':
      return `Use ${MAX_PROFILE_NAME_LENGTH} characters or fewer.`;
    case 'NAME_TAKEN':
      return `You already have a profile named “${failure.existingName}”.`;
    case 'PROFILE_NOT_FOUND':
      return 'This profile has been deleted.';
    case 'PROFILE_LIMIT_REACHED':
      return `You’ve reached the limit of ${PROFILE_LIMIT} profiles. Delete one to make room.`;
    case 'INVALID_VALUE':
      return `A value isn’t valid (${failure.fieldPath}). Change it and try again.`;
    case 'STORED_RULES_UNREADABLE':
      return 'Your earlier rule edits can’t be read, and this would replace them. Reset the rules to built-in first.';
    case 'BACKUP_TOO_LARGE':
      return `This file is over ${MAX_BACKUP_SIZE_BYTES / 1_000_000} MB, which is too large to be a backup.`;
    case 'BACKUP_UNREADABLE':
      return 'This file couldn’t be read. If it is in cloud storage, download it and try again.';
    case 'BACKUP_WRONG_FILE':
      return 'This file isn’t a Loan Planner backup. Choose the .json file that Back up made.';
    case 'BACKUP_DAMAGED':
      return 'This backup is incomplete or damaged. Send or download it again.';
    case 'BACKUP_NEWER_VERSION':
      return 'This backup is from a newer version of the app. Update the app and try again.';
    case 'BACKUP_INVALID_PROFILE': {
      const name = failure.profileName === null ? '' : `, “${failure.profileName}”,`;
      return `Profile ${formatNumber(failure.profileNumber)}${name} has a missing or invalid value (${failure.fieldPath || 'all fields'}).`;
    }
    case 'BACKUP_INVALID_SETTINGS':
      return `A setting in this backup is missing or invalid (${failure.fieldPath}).`;
    case 'BACKUP_EXCEEDS_PROFILE_LIMIT':
      return `This backup would bring you to ${formatNumber(failure.resultingCount)} profiles, and the limit is ${PROFILE_LIMIT}.`;
  }
}
