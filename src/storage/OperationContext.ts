import type { Clock, IdGenerator } from '../services/Services';
import type { EnqueueTask } from './createTaskQueue';
import type { DraftStore } from './openDraftStore';
import type { SavedStore } from './openSavedStore';

/** What the profile, settings and backup operations work on. */
export interface OperationContext {
  saved: SavedStore;
  draft: DraftStore;
  /** One queue for all operations, so that each reads the state that the previous one left. */
  enqueueTask: EnqueueTask;
  clock: Clock;
  idGenerator: IdGenerator;
}
