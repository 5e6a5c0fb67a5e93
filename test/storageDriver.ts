import type { Storage } from '../src/storage';

/** Changes the draft's price as a finished slider gesture does, and waits for the draft's write. */
export function commitPrice(storage: Storage, price: number): Promise<void> {
  const draft = storage.draft.getDraft();
  storage.draft.commitDraft({
    ...draft,
    input: { ...draft.input, property: { ...draft.input.property, price } },
  });
  return storage.draft.persistDraft();
}

export function getDraftPrice(storage: Storage): number {
  return storage.draft.getDraft().input.property.price;
}

export function getProfileNames(storage: Storage): string[] {
  return storage.getSavedState().profiles.map(({ name }) => name);
}
