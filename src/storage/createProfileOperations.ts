import { getProfileNameKey, profileSchema, type Profile } from '../domain';
import { assertValid } from './formats/decoding';
import { BLANK_DRAFT, createDraftFromProfile, hasSameContent } from './formats/draft';
import type { OperationContext } from './OperationContext';
import { createCopyName, findNameError } from './profileName';
import { countProfileRows, findOpenProfile, findProfileByName, MAX_PROFILE_COUNT } from './savedState';
import { StorageError } from './StorageError';

interface OverwriteOption {
  /** Replaces the profile that has the same name. Without it, that name rejects with `NAME_TAKEN`. */
  shouldOverwrite?: boolean;
}

/** Each write resolves once it is in the database, and otherwise rejects with a `StorageError`. */
export interface ProfileOperations {
  /** The saved profile that the draft was opened from. */
  getOpenProfile(): Profile | undefined;
  findProfileByName(name: string): Profile | undefined;
  /** A name for a copy that no profile has. */
  suggestCopyName(name: string): string;
  /** Saves the draft to the profile that it was opened from. */
  saveProfile(): Promise<Profile>;
  /** Saves the draft under `name`, and makes that the open profile. */
  saveProfileAs(name: string, option?: OverwriteOption): Promise<Profile>;
  renameProfile(id: string, name: string, option?: OverwriteOption): Promise<Profile>;
  duplicateProfile(id: string): Promise<Profile>;
  /** Deleting the open profile opens a blank one. */
  deleteProfile(id: string): Promise<Profile>;
  /** Discards unsaved changes, as does `openBlankProfile`. */
  openProfile(id: string): Promise<void>;
  openBlankProfile(): Promise<void>;
}

type ProfileIdentity = Pick<Profile, 'id' | 'name' | 'createdAt'>;

function parseName(name: string): string {
  const code = findNameError(name);
  if (code) throw new StorageError({ code });
  return name.trim();
}

function assertOverwriteAllowed(existingProfile: Profile | undefined, option?: OverwriteOption) {
  if (existingProfile && !option?.shouldOverwrite) {
    throw new StorageError({ code: 'NAME_TAKEN', existingName: existingProfile.name });
  }
}

export function createProfileOperations(context: OperationContext): ProfileOperations {
  const { saved, draft, enqueueTask, clock, idGenerator } = context;

  function getProfile(id: string | null): Profile {
    const profile = id === null ? undefined : saved.getState().profilesById.get(id);
    if (!profile) throw new StorageError({ code: 'PROFILE_NOT_FOUND' });
    return profile;
  }

  function createIdentity(name: string): ProfileIdentity {
    if (countProfileRows(saved.getState()) >= MAX_PROFILE_COUNT) {
      throw new StorageError({ code: 'PROFILE_LIMIT_REACHED' });
    }
    return { id: idGenerator.createUuid(), name, createdAt: clock.getCurrentDate().toISOString() };
  }

  async function writeDraftAs({ id, name, createdAt }: ProfileIdentity): Promise<Profile> {
    const { input, saleWorksheet } = draft.getDraft();
    const updatedAt = clock.getCurrentDate().toISOString();
    const profile = { id, name, createdAt, updatedAt, ...input, saleWorksheet };
    assertValid(profile, profileSchema);
    await saved.writeChange({ upsertedProfiles: [profile] });
    // Read again, to keep an edit that was made during the write.
    draft.commitDraft({ ...draft.getDraft(), profileId: id });
    return profile;
  }

  function saveProfileAs(enteredName: string, option?: OverwriteOption) {
    const name = parseName(enteredName);
    const existingProfile = findProfileByName(saved.getState(), name);
    assertOverwriteAllowed(existingProfile, option);
    return writeDraftAs(existingProfile ? { ...existingProfile, name } : createIdentity(name));
  }

  async function renameProfile(id: string, enteredName: string, option?: OverwriteOption) {
    const profile = { ...getProfile(id), name: parseName(enteredName) };
    const sameNameProfile = findProfileByName(saved.getState(), profile.name);
    const overwrittenProfile = sameNameProfile?.id === id ? undefined : sameNameProfile;
    assertOverwriteAllowed(overwrittenProfile, option);
    await saved.writeChange({ upsertedProfiles: [profile], deletedProfileId: overwrittenProfile?.id });
    if (draft.getDraft().profileId === overwrittenProfile?.id) {
      // Unsaved changes outlive the profile that they were made to.
      const hadUnsavedChanges = !hasSameContent(draft.getDraft(), createDraftFromProfile(overwrittenProfile));
      draft.commitDraft(
        hadUnsavedChanges ? { ...draft.getDraft(), profileId: id } : createDraftFromProfile(profile),
      );
    }
    return profile;
  }

  function suggestCopyName(name: string) {
    return createCopyName(
      name,
      new Set(saved.getState().profiles.map((profile) => getProfileNameKey(profile.name))),
    );
  }

  async function duplicateProfile(id: string) {
    const original = getProfile(id);
    const identity = createIdentity(suggestCopyName(original.name));
    const profile = { ...original, ...identity, updatedAt: identity.createdAt };
    await saved.writeChange({ upsertedProfiles: [profile] });
    return profile;
  }

  async function deleteProfile(id: string) {
    const profile = getProfile(id);
    await saved.writeChange({ deletedProfileId: id });
    if (draft.getDraft().profileId === id) draft.commitDraft(BLANK_DRAFT);
    return profile;
  }

  return {
    getOpenProfile: () => findOpenProfile(saved.getState(), draft.getDraft()),
    findProfileByName: (name) => findProfileByName(saved.getState(), name),
    suggestCopyName,
    saveProfile: () => enqueueTask(() => writeDraftAs(getProfile(draft.getDraft().profileId))),
    saveProfileAs: (name, option) => enqueueTask(() => saveProfileAs(name, option)),
    renameProfile: (id, name, option) => enqueueTask(() => renameProfile(id, name, option)),
    duplicateProfile: (id) => enqueueTask(() => duplicateProfile(id)),
    deleteProfile: (id) => enqueueTask(() => deleteProfile(id)),
    openProfile: (id) => enqueueTask(() => draft.commitDraft(createDraftFromProfile(getProfile(id)))),
    openBlankProfile: () => enqueueTask(() => draft.commitDraft(BLANK_DRAFT)),
  };
}
