import { createStore, type Store } from 'tinybase';
import type { z } from 'zod';
import type { Profile } from '../domain';
import type { Persistence } from '../services/Services';
import { createObservable, type Subscribe } from './createObservable';
import { decodeRecord, encodeRecord, parseJson } from './formats/decoding';
import { editedRulesSchema } from './formats/editedRules';
import { preparedBySchema } from './formats/preparedBy';
import { decodeProfileRow, encodeProfileRow } from './formats/profileRow';
import {
  applyChange,
  indexProfiles,
  type SavedChange,
  type SavedState,
  type SkippedProfile,
} from './savedState';
import { getStorageFailure, StorageError } from './StorageError';

const PROFILES_TABLE = 'profiles';
const LAYOUT = { tableName: PROFILES_TABLE, valuesTableName: 'settings' };

export interface SavedStore {
  getState(): SavedState;
  subscribe: Subscribe;
  /** All or nothing. The caller runs one write at a time. */
  writeChange(change: SavedChange): Promise<void>;
}

function readSetting<Value>(store: Store, valueId: string, schema: z.ZodType<Value>) {
  const text = store.getValue(valueId) ?? null;
  return text === null ? null : decodeRecord(parseJson(text), schema);
}

function readState(store: Store): SavedState {
  const profiles: Profile[] = [];
  const skippedProfiles: SkippedProfile[] = [];
  for (const id of store.getRowIds(PROFILES_TABLE)) {
    const row = store.getRow(PROFILES_TABLE, id);
    const decoded = decodeProfileRow(id, row);
    if (decoded.isValid) {
      profiles.push(decoded.value);
    } else {
      const name = parseJson(row.name);
      skippedProfiles.push({ id, name: typeof name === 'string' ? name : null, reason: decoded.reason });
    }
  }

  const rules = readSetting(store, 'rules', editedRulesSchema);
  const preparedBy = readSetting(store, 'preparedBy', preparedBySchema);
  return {
    ...indexProfiles(profiles),
    skippedProfiles,
    editedRules: rules?.isValid ? rules.value : null,
    unreadableRulesReason: rules && !rules.isValid ? rules.reason : null,
    preparedBy: preparedBy?.isValid ? preparedBy.value : null,
  };
}

function setSetting(store: Store, valueId: string, setting: object | null | undefined) {
  if (setting === null) store.delValue(valueId);
  else if (setting) store.setValue(valueId, encodeRecord(setting));
}

function setChange(
  store: Store,
  { upsertedProfiles, deletedProfileId, editedRules, preparedBy }: SavedChange,
) {
  store.transaction(() => {
    upsertedProfiles?.forEach((profile) =>
      store.setRow(PROFILES_TABLE, profile.id, encodeProfileRow(profile)),
    );
    if (deletedProfileId) store.delRow(PROFILES_TABLE, deletedProfileId);
    setSetting(store, 'rules', editedRules);
    setSetting(store, 'preparedBy', preparedBy);
  });
}

function listChangedRowIds({ upsertedProfiles = [], deletedProfileId }: SavedChange): string[] {
  const upsertedIds = upsertedProfiles.map(({ id }) => id);
  return deletedProfileId ? [...upsertedIds, deletedProfileId] : upsertedIds;
}

/**
 * No store has a TinyBase schema or saves automatically: a schema replaces invalid cells, and an automatic save
 * after a failed load deletes every row.
 */
export async function openSavedStore(persistence: Persistence): Promise<SavedStore> {
  const loadedStore = createStore();
  await persistence.createPersister(loadedStore, LAYOUT).load();
  const state = createObservable(readState(loadedStore));
  // As stored, so that an unreadable setting is written back unchanged.
  let storedSettings = loadedStore.getValues();

  // A save rewrites every row of its store, so each write has a store of only the rows that it changes. No
  // statement touches another profile or a skipped row, and a failure leaves nothing in memory to undo.
  async function writeChange(change: SavedChange) {
    const store = createStore().setValues(storedSettings);
    try {
      setChange(store, change);
      await persistence.createPersister(store, { ...LAYOUT, rowIds: listChangedRowIds(change) }).save();
    } catch (error) {
      throw new StorageError(getStorageFailure(error), { cause: error });
    }
    storedSettings = store.getValues();
    state.setValue(applyChange(state.getValue(), change));
  }

  return { getState: state.getValue, subscribe: state.subscribe, writeChange };
}
