import { buildPlanInput } from '../../test/buildPlanInput';
import { buildProfile } from '../../test/buildProfile';
import { createFakeServices } from '../../test/createFakeServices';
import { commitPrice, getDraftPrice } from '../../test/storageDriver';
import { DEFAULT_PLAN_INPUT } from '../domain';
import { openStorage } from '.';

const EDITED_DRAFT = {
  profileId: null,
  input: buildPlanInput({ property: { price: 850_000 } }),
  saleWorksheet: null,
};

async function openFakeStorage(storedData = {}) {
  const services = createFakeServices(storedData);
  return { services, storage: await openStorage(services) };
}

describe('at start-up', () => {
  it('is blank on a first launch', async () => {
    const { storage } = await openFakeStorage();

    expect(storage.draft.getDraft().input).toBe(DEFAULT_PLAN_INPUT);
    expect(storage.draft).toMatchObject({ wasRestored: false, wasUnreadable: false });
  });

  it('restores a committed change', async () => {
    const { services, storage } = await openFakeStorage();
    await commitPrice(storage, 850_000);

    const restarted = await openStorage(services);

    expect([getDraftPrice(restarted), restarted.draft.wasRestored]).toEqual([850_000, true]);
  });

  it('reopens an unchanged profile without reporting restored work', async () => {
    const profile = buildProfile();

    const { storage } = await openFakeStorage({
      profiles: [profile],
      draft: { profileId: profile.id, input: DEFAULT_PLAN_INPUT },
    });

    expect([storage.draft.getDraft().profileId, storage.draft.wasRestored]).toEqual([profile.id, false]);
  });

  it('is blank when the stored draft is invalid', async () => {
    const { storage } = await openFakeStorage({ draft: { input: { buyers: [] } } });

    expect([storage.draft.getDraft().input, storage.draft.wasUnreadable]).toEqual([DEFAULT_PLAN_INPUT, true]);
  });
});

describe('writes', () => {
  it('are not caused by a preview', async () => {
    const { services, storage } = await openFakeStorage();

    storage.draft.previewDraft(EDITED_DRAFT);
    await new Promise(setImmediate);

    expect(services.persistence.savedTableNames).toEqual([]);
  });

  it('include a preview when the app leaves the foreground', async () => {
    const { services, storage } = await openFakeStorage();
    storage.draft.previewDraft(EDITED_DRAFT);

    await storage.draft.persistDraft();

    expect(getDraftPrice(await openStorage(services))).toBe(850_000);
  });

  it('are merged for commits in quick succession, and touch only the draft table', async () => {
    const { services, storage } = await openFakeStorage();

    await Promise.all([700_000, 800_000, 900_000].map((price) => commitPrice(storage, price)));

    expect(services.persistence.savedTableNames).toEqual(['draft']);
  });

  it('never replace the stored draft with an invalid one', async () => {
    const { services, storage } = await openFakeStorage({ draft: EDITED_DRAFT });

    await commitPrice(storage, NaN);

    expect(getDraftPrice(await openStorage(services))).toBe(850_000);
  });
});

describe('a failed write', () => {
  async function openFailingStorage() {
    const { services, storage } = await openFakeStorage();
    const listener = jest.fn();
    storage.draft.subscribeToWriteFailure(listener);
    services.faults.fail('saveDraft');
    await commitPrice(storage, 700_000);
    return { services, storage, listener };
  }

  it('is reported once for consecutive failures', async () => {
    const { storage, listener } = await openFailingStorage();

    await commitPrice(storage, 800_000);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is reported again after a success', async () => {
    const { services, storage, listener } = await openFailingStorage();
    services.faults.clear('saveDraft');
    await commitPrice(storage, 800_000);
    services.faults.fail('saveDraft');

    await commitPrice(storage, 900_000);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('is retried by persistDraft', async () => {
    const { services, storage } = await openFailingStorage();
    services.faults.clear('saveDraft');

    await storage.draft.persistDraft();

    expect(getDraftPrice(await openStorage(services))).toBe(700_000);
  });
});
