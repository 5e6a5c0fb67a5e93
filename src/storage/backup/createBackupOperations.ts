import type { Profile } from '../../domain';
import { createDraftFromProfile } from '../formats/draft';
import type { OperationContext } from '../OperationContext';
import { hasUnsavedChanges } from '../savedState';
import { serializeBackup, type Backup } from './backupFile';
import { previewRestore, type RestorePreview, type SettingEffect } from './previewRestore';

interface RestoreOption {
  /** False keeps every saved profile and setting, and only adds what is missing. */
  shouldReplace: boolean;
}

export interface RestoreResult {
  addedProfileCount: number;
  replacedProfileCount: number;
  hasRestoredRules: boolean;
  hasRestoredPreparedBy: boolean;
}

export interface BackupOperations {
  /** The text of a backup file. Skipped profiles and unreadable rules are not in it. */
  createBackup(): Promise<string>;
  /** Throws `BACKUP_EXCEEDS_PROFILE_LIMIT`, as `restoreBackup` would. */
  previewRestore(backup: Backup): RestorePreview;
  /** All or nothing. */
  restoreBackup(backup: Backup, option: RestoreOption): Promise<RestoreResult>;
}

export function createBackupOperations(context: OperationContext): BackupOperations {
  const { saved, draft, enqueueTask, clock, idGenerator } = context;

  function createBackup() {
    const { profiles, editedRules, preparedBy } = saved.getState();
    const createdAt = clock.getCurrentDate().toISOString();
    return serializeBackup({ createdAt, rules: editedRules, preparedBy, profiles });
  }

  /** An id is taken when its profile was renamed or skipped after the backup. */
  function assignFreeIds(addedProfiles: Profile[]): Profile[] {
    const { profiles, skippedProfiles } = saved.getState();
    const takenIds = new Set([...profiles, ...skippedProfiles].map(({ id }) => id));
    return addedProfiles.map((profile) => {
      const id = takenIds.has(profile.id) ? idGenerator.createUuid() : profile.id;
      takenIds.add(id);
      return { ...profile, id };
    });
  }

  async function restoreBackup(backup: Backup, { shouldReplace }: RestoreOption): Promise<RestoreResult> {
    const previousState = saved.getState();
    const preview = previewRestore(backup, previousState);
    const isApplied = (effect: SettingEffect) => effect === 'ADD' || (effect === 'REPLACE' && shouldReplace);
    const replacingProfiles = shouldReplace ? preview.replacingProfiles : [];

    await saved.writeChange({
      upsertedProfiles: [...assignFreeIds(preview.addedProfiles), ...replacingProfiles],
      editedRules: isApplied(preview.rulesEffect) ? backup.rules : undefined,
      preparedBy: isApplied(preview.preparedByEffect) ? backup.preparedBy : undefined,
    });

    const replacedOpenProfile = replacingProfiles.find(({ id }) => id === draft.getDraft().profileId);
    if (replacedOpenProfile && !hasUnsavedChanges(previousState, draft.getDraft())) {
      draft.commitDraft(createDraftFromProfile(replacedOpenProfile));
    }
    return {
      addedProfileCount: preview.addedProfiles.length,
      replacedProfileCount: replacingProfiles.length,
      hasRestoredRules: isApplied(preview.rulesEffect),
      hasRestoredPreparedBy: isApplied(preview.preparedByEffect),
    };
  }

  return {
    createBackup: () => enqueueTask(createBackup),
    previewRestore: (backup) => previewRestore(backup, saved.getState()),
    restoreBackup: (backup, option) => enqueueTask(() => restoreBackup(backup, option)),
  };
}
