import isEqual from 'fast-deep-equal';
import { getProfileNameKey, type Profile } from '../../domain';
import { createDraftFromProfile, hasSameContent } from '../formats/draft';
import { createCopyName } from '../profileName';
import { countProfileRows, MAX_PROFILE_COUNT, type SavedState } from '../savedState';
import { StorageError } from '../StorageError';
import type { Backup } from './backupFile';

export type SettingEffect = 'NONE' | 'ADD' | 'REPLACE';

/** What a backup would change. Profiles are matched by name. */
export interface RestorePreview {
  addedProfiles: Profile[];
  /** Backup profiles that differ from the saved profile of the same name. Each has that profile's id. */
  replacingProfiles: Profile[];
  unchangedProfileCount: number;
  rulesEffect: SettingEffect;
  preparedByEffect: SettingEffect;
}

/** A backup holds a name twice when a row that was skipped became readable after its name had been reused. */
function makeNamesUnique(profiles: readonly Profile[]): Profile[] {
  const takenNameKeys = new Set<string>();
  return profiles.map((profile) => {
    const isTaken = takenNameKeys.has(getProfileNameKey(profile.name));
    const name = isTaken ? createCopyName(profile.name, takenNameKeys) : profile.name;
    takenNameKeys.add(getProfileNameKey(name));
    return { ...profile, name };
  });
}

function getSettingEffect(backupSetting: object | null, savedSetting: object | null): SettingEffect {
  if (backupSetting === null || isEqual(backupSetting, savedSetting)) return 'NONE';
  return savedSetting === null ? 'ADD' : 'REPLACE';
}

export function previewRestore(backup: Backup, state: SavedState): RestorePreview {
  const savedByNameKey = new Map(state.profiles.map((profile) => [getProfileNameKey(profile.name), profile]));
  const addedProfiles: Profile[] = [];
  const replacingProfiles: Profile[] = [];
  for (const profile of makeNamesUnique(backup.profiles)) {
    const savedProfile = savedByNameKey.get(getProfileNameKey(profile.name));
    if (!savedProfile) {
      addedProfiles.push(profile);
    } else if (!hasSameContent(createDraftFromProfile(profile), createDraftFromProfile(savedProfile))) {
      replacingProfiles.push({ ...profile, id: savedProfile.id });
    }
  }

  const resultingCount = countProfileRows(state) + addedProfiles.length;
  if (resultingCount > MAX_PROFILE_COUNT) {
    throw new StorageError({ code: 'BACKUP_EXCEEDS_PROFILE_LIMIT', resultingCount });
  }

  const replacesUnreadableRules = backup.rules !== null && state.unreadableRulesReason !== null;
  return {
    addedProfiles,
    replacingProfiles,
    unchangedProfileCount: backup.profiles.length - addedProfiles.length - replacingProfiles.length,
    rulesEffect: replacesUnreadableRules ? 'REPLACE' : getSettingEffect(backup.rules, state.editedRules),
    preparedByEffect: getSettingEffect(backup.preparedBy, state.preparedBy),
  };
}
