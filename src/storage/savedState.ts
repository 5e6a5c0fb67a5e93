import { BUILT_IN_RULE_SET, getProfileNameKey, type Profile, type RuleSet } from '../domain';
import type { UnreadableReason } from './formats/decoding';
import { BLANK_DRAFT, createDraftFromProfile, hasSameContent, type Draft } from './formats/draft';
import type { EditedRules } from './formats/editedRules';
import type { PreparedBy } from './formats/preparedBy';

/** A restore binds every cell of every row that it writes, and SQLite allows 32,766 variables: 2,000 rows of up to 16 columns. */
export const MAX_PROFILE_COUNT = 2_000;

export interface SkippedProfile {
  id: string;
  /** null when the name cell is unreadable too. */
  name: string | null;
  reason: UnreadableReason;
}

/** The validated content of the database. It changes only after a write has succeeded. */
export interface SavedState {
  /** Most recently updated first. */
  profiles: readonly Profile[];
  profilesById: ReadonlyMap<string, Profile>;
  skippedProfiles: readonly SkippedProfile[];
  editedRules: EditedRules | null;
  /** Set when the database holds edited rules that this version cannot use. */
  unreadableRulesReason: UnreadableReason | null;
  preparedBy: PreparedBy | null;
}

/** An omitted setting stays as it is, and null deletes it. */
export interface SavedChange {
  upsertedProfiles?: readonly Profile[];
  deletedProfileId?: string;
  editedRules?: EditedRules | null;
  preparedBy?: PreparedBy | null;
}

export function indexProfiles(unsortedProfiles: readonly Profile[]) {
  const profiles = unsortedProfiles
    .map((profile) => ({ profile, updatedAtMs: Date.parse(profile.updatedAt) }))
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs)
    .map(({ profile }) => profile);
  return { profiles, profilesById: new Map(profiles.map((profile) => [profile.id, profile])) };
}

export function applyChange(state: SavedState, change: SavedChange): SavedState {
  const { upsertedProfiles = [], deletedProfileId, editedRules, preparedBy } = change;
  const changedIds = new Set([...upsertedProfiles.map(({ id }) => id), deletedProfileId]);
  const hasProfileChange = upsertedProfiles.length > 0 || deletedProfileId !== undefined;
  return {
    ...state,
    ...(hasProfileChange &&
      indexProfiles([...upsertedProfiles, ...state.profiles.filter(({ id }) => !changedIds.has(id))])),
    ...(editedRules !== undefined && { editedRules, unreadableRulesReason: null }),
    ...(preparedBy !== undefined && { preparedBy }),
  };
}

export function getRuleSet({ editedRules }: SavedState): RuleSet {
  return editedRules?.ruleSet ?? BUILT_IN_RULE_SET;
}

/** Includes skipped rows, which count towards `MAX_PROFILE_COUNT`. */
export function countProfileRows({ profiles, skippedProfiles }: SavedState): number {
  return profiles.length + skippedProfiles.length;
}

export function findProfileByName({ profiles }: SavedState, name: string): Profile | undefined {
  const nameKey = getProfileNameKey(name);
  return profiles.find((profile) => getProfileNameKey(profile.name) === nameKey);
}

export function findOpenProfile({ profilesById }: SavedState, { profileId }: Draft): Profile | undefined {
  return profileId === null ? undefined : profilesById.get(profileId);
}

export function hasUnsavedChanges(state: SavedState, draft: Draft): boolean {
  const profile = findOpenProfile(state, draft);
  return !hasSameContent(draft, profile ? createDraftFromProfile(profile) : BLANK_DRAFT);
}
