import { createStore, type Store } from 'tinybase';
import type { z } from 'zod';
import type { Profile } from '../domain';
import type { Persistence } from '../services/Services';
import { createObservable, type Subscribe } from './createObservable';
import { CORRUPT_RECORD, decodeRecord, encodeRecord, parseJson } from './formats/decoding';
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

function readState(store: Store, wereRulesDropped: boolean): SavedState {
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

  const rules = wereRulesDropped ? CORRUPT_RECORD : readSetting(store, 'rules', editedRulesSchema);
  const preparedBy = readSetting(store, 'preparedBy', preparedBySchema);
  return {
    ...indexProfiles(profiles),
    skippedProfiles,
    editedRules: rules?.isValid ? rules.value : null,
    unreadableRulesReason: rules && !rules.isValid ? rules.reason : null,
    preparedBy: preparedBy?.isValid ? preparedBy.value : null,
  };
}

function setChange(store: Store, { upsertedProfiles, editedRules, preparedBy }: SavedChange) {
  store.transaction(() => {
    upsertedProfiles?.forEach((profile) =>
      store.setRow(PROFILES_TABLE, profile.id, encodeProfileRow(profile)),
    );
    if (editedRules) store.setValue('rules', encodeRecord(editedRules));
    if (preparedBy) store.setValue('preparedBy', encodeRecord(preparedBy));
  });
}

function listChangedRowIds({ upsertedProfiles = [], deletedProfileId }: SavedChange): string[] {
  const upsertedIds = upsertedProfiles.map(({ id }) => id);
  return deletedProfileId ? [...upsertedIds, deletedProfileId] : upsertedIds;
}

function listChangedValueIds({ editedRules, preparedBy }: SavedChange): string[] {
  return [
    ...(editedRules === undefined ? [] : ['rules']),
    ...(preparedBy === undefined ? [] : ['preparedBy']),
  ];
}

/**
 * No store has a TinyBase schema or saves automatically: a schema replaces invalid cells, and an automatic save
 * after a failed load deletes every row.
 */
export async function openSavedStore(persistence: Persistence): Promise<SavedStore> {
  const loadedStore = createStore();
  // TinyBase drops a value that it cannot hold, such as a BLOB, and reports it only to this listener.
  let wereRulesDropped = false;
  loadedStore.addInvalidValueListener('rules', () => (wereRulesDropped = true));
  await persistence.createPersister(loadedStore, LAYOUT).load();
  const state = createObservable(readState(loadedStore, wereRulesDropped));

  // A save rewrites every row of its store, so each write has a store of only the rows and settings that it
  // changes. No statement touches another profile or an unreadable record, and a failure leaves nothing to undo.
  async function writeChange(change: SavedChange) {
    const store = createStore();
    const layout = { ...LAYOUT, rowIds: listChangedRowIds(change), valueIds: listChangedValueIds(change) };
    try {
      setChange(store, change);
      await persistence.createPersister(store, layout).save();
    } catch (error) {
      throw new StorageError(getStorageFailure(error), { cause: error });
    }
    state.setValue(applyChange(state.getValue(), change));
  }

  return { getState: state.getValue, subscribe: state.subscribe, writeChange };
}
