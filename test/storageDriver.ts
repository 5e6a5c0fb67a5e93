import { planInputSchema, type PlanInput } from '../src/domain';
import type { Storage } from '../src/storage';
import type { FakeServices } from './createFakeServices';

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

/** The input in the draft table, checked against its schema. */
export function readStoredInput({ persistence }: FakeServices): PlanInput {
  const content = persistence.contents.get('draft')?.[0].draft?.current?.content;
  return planInputSchema.parse(JSON.parse(String(content)).input);
}
