import { createStore } from 'tinybase';
import type { Persistence } from '../services/Services';
import { createObservable, type Subscribe } from './createObservable';
import { createTaskQueue } from './createTaskQueue';
import { assertValid, decodeRecord, encodeRecord, parseJson } from './formats/decoding';
import { BLANK_DRAFT, draftSchema, type Draft } from './formats/draft';
import { findOpenProfile, hasUnsavedChanges, type SavedState } from './savedState';

const DRAFT_TABLE = 'draft';
const ROW_ID = 'current';
const CELL_ID = 'content';

export interface DraftStore {
  /** Returns the object that was last passed in. */
  getDraft(): Draft;
  subscribe: Subscribe;
  /** Sets the draft in memory only, for each event of a gesture. */
  previewDraft(draft: Draft): void;
  /** True from `previewDraft` until the next `commitDraft`. */
  isPreviewing(): boolean;
  /** Sets the draft and starts `persistDraft`, at the end of a gesture. */
  commitDraft(draft: Draft): void;
  /** Writes the draft if it changed. Never rejects: a failure goes to `subscribeToWriteFailure`. */
  persistDraft(): Promise<void>;
  /** The listener runs when a write fails, and not again until a write has succeeded. */
  subscribeToWriteFailure: Subscribe;
  /** Unsaved work came back at start-up. */
  readonly wasRestored: boolean;
  /** The stored draft was invalid, so the app started blank. */
  readonly wasUnreadable: boolean;
}

export async function openDraftStore(persistence: Persistence, savedState: SavedState): Promise<DraftStore> {
  const store = createStore();
  // TinyBase drops a cell that it cannot hold, such as a BLOB, and reports it only to this listener.
  let wasCellDropped = false;
  store.addInvalidCellListener(DRAFT_TABLE, ROW_ID, CELL_ID, () => (wasCellDropped = true));
  const persister = persistence.createPersister(store, { tableName: DRAFT_TABLE });
  await persister.load();

  const storedText = store.getCell(DRAFT_TABLE, ROW_ID, CELL_ID);
  const decoded = decodeRecord(parseJson(storedText), draftSchema);
  const storedDraft = decoded.isValid ? decoded.value : BLANK_DRAFT;
  // A draft whose profile is gone or skipped becomes an unnamed one, so that Save cannot overwrite a skipped row.
  const initialDraft = { ...storedDraft, profileId: findOpenProfile(savedState, storedDraft)?.id ?? null };

  const draft = createObservable<Draft>(initialDraft);
  const hasWriteFailed = createObservable(false);
  const enqueueTask = createTaskQueue();
  let persistedDraft: Draft = initialDraft;
  let isPreviewing = false;

  // Reads the draft when its turn comes, so that the commits queued behind one write cause one more write.
  async function writeLatestDraft() {
    const latestDraft = draft.getValue();
    if (latestDraft === persistedDraft) return;
    try {
      assertValid(latestDraft, draftSchema);
      store.setCell(DRAFT_TABLE, ROW_ID, CELL_ID, encodeRecord(latestDraft));
      await persister.save();
      persistedDraft = latestDraft;
      hasWriteFailed.setValue(false);
    } catch {
      hasWriteFailed.setValue(true);
    }
  }

  const persistDraft = () => enqueueTask(writeLatestDraft);

  return {
    getDraft: draft.getValue,
    subscribe: draft.subscribe,
    previewDraft(nextDraft) {
      isPreviewing = true;
      draft.setValue(nextDraft);
    },
    isPreviewing: () => isPreviewing,
    commitDraft(nextDraft) {
      isPreviewing = false;
      draft.setValue(nextDraft);
      void persistDraft();
    },
    persistDraft,
    subscribeToWriteFailure: (listener) =>
      hasWriteFailed.subscribe(() => {
        if (hasWriteFailed.getValue()) listener();
      }),
    wasRestored: hasUnsavedChanges(savedState, initialDraft),
    wasUnreadable: wasCellDropped || (storedText !== undefined && !decoded.isValid),
  };
}
