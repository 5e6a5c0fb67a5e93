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

/** Returns the function that puts the store back to its current content. */
function createRollback(store: Store): () => void {
  const [tables, values] = store.getContent();
  // `setContent` ignores an empty part instead of clearing it.
  return () => store.transaction(() => store.delTables().delValues().setContent([tables, values]));
}

/**
 * The store has no TinyBase schema and never saves automatically: a schema replaces invalid cells, and an
 * automatic save after a failed load deletes every row.
 */
export async function openSavedStore(persistence: Persistence): Promise<SavedStore> {
  const store = createStore();
  await persistence.createPersister(store, LAYOUT).load();
  const state = createObservable(readState(store));

  // A save rewrites every row of the store, and TinyBase drops a cell that is not valid text. So skipped rows
  // leave the store, and no statement touches them.
  const preservedRowIds = state.getValue().skippedProfiles.map(({ id }) => id);
  preservedRowIds.forEach((id) => store.delRow(PROFILES_TABLE, id));
  const persister = persistence.createPersister(store, { ...LAYOUT, preservedRowIds });

  async function writeChange(change: SavedChange) {
    const rollBack = createRollback(store);
    try {
      setChange(store, change);
      await persister.save();
    } catch (error) {
      rollBack();
      throw new StorageError(getStorageFailure(error), { cause: error });
    }
    state.setValue(applyChange(state.getValue(), change));
  }

  return { getState: state.getValue, subscribe: state.subscribe, writeChange };
}
