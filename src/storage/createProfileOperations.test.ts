import { buildPlanInput } from '../../test/buildPlanInput';
import { buildProfile, buildProfiles } from '../../test/buildProfile';
import { createFakeServices } from '../../test/createFakeServices';
import { commitPrice, getDraftPrice, getProfileNames } from '../../test/storageDriver';
import { DEFAULT_PLAN_INPUT } from '../domain';
import { MAX_PROFILE_COUNT, openStorage } from '.';

const clientA = buildProfile({ name: 'Client A', ...buildPlanInput({ property: { price: 600_000 } }) });
const clientB = buildProfile({ name: 'Client B', ...buildPlanInput({ property: { price: 1_400_000 } }) });

async function openClientA() {
  const services = createFakeServices({ profiles: [clientA, clientB] });
  const storage = await openStorage(services);
  await storage.openProfile(clientA.id);
  return { services, storage };
}

describe('saveProfileAs', () => {
  it('makes the new profile the open one, with no unsaved change', async () => {
    const { storage } = await openClientA();
    await commitPrice(storage, 850_000);

    const { id } = await storage.saveProfileAs('Client C');

    expect([storage.draft.getDraft().profileId, storage.hasUnsavedChanges()]).toEqual([id, false]);
  });

  it('leaves the previous profile as it was', async () => {
    const { storage } = await openClientA();
    await commitPrice(storage, 850_000);

    await storage.saveProfileAs('Client C');

    expect(storage.getSavedState().profilesById.get(clientA.id)).toEqual(clientA);
  });

  it('trims the name and lists the profile first', async () => {
    const { storage } = await openClientA();

    await storage.saveProfileAs('  Client C ');

    expect(getProfileNames(storage)).toEqual(['Client C', 'Client A', 'Client B']);
  });

  it.each([
    [' ', { code: 'NAME_EMPTY' }],
    ['x'.repeat(61), { code: 'NAME_TOO_LONG' }],
    [' CLIENT b ', { code: 'NAME_TAKEN', existingName: 'Client B' }],
  ])('rejects the name %j', async (name, failure) => {
    const { storage } = await openClientA();

    await expect(storage.saveProfileAs(name)).rejects.toMatchObject({ failure });
  });

  it('keeps one profile, with its id and creation time, when overwriting', async () => {
    const { storage } = await openClientA();

    await storage.saveProfileAs('client b', { shouldOverwrite: true });

    expect(storage.getSavedState().profiles).toMatchObject([
      { id: clientB.id, name: 'client b', createdAt: clientB.createdAt, property: { price: 600_000 } },
      clientA,
    ]);
  });

  it('makes one profile from two concurrent calls', async () => {
    const storage = await openStorage(createFakeServices());

    await Promise.allSettled([storage.saveProfileAs('Client A'), storage.saveProfileAs('Client A')]);

    expect(getProfileNames(storage)).toEqual(['Client A']);
  });

  it('rejects an out-of-range draft and names the field', async () => {
    const { storage } = await openClientA();
    await commitPrice(storage, 5);

    await expect(storage.saveProfileAs('Client C')).rejects.toMatchObject({
      failure: { code: 'INVALID_VALUE', fieldPath: 'property.price' },
    });
  });
});

describe('saveProfile', () => {
  it('updates the open profile and its update time', async () => {
    const { services, storage } = await openClientA();
    await commitPrice(storage, 850_000);

    await storage.saveProfile();

    expect(storage.getSavedState().profilesById.get(clientA.id)).toMatchObject({
      createdAt: clientA.createdAt,
      updatedAt: services.clock.getCurrentDate().toISOString(),
      property: { price: 850_000 },
    });
  });

  it('keeps an edit made during the write as an unsaved change', async () => {
    const { services, storage } = await openClientA();
    services.faults.hang('save');
    const save = storage.saveProfile();
    await storage.draft.persistDraft();

    await commitPrice(storage, 850_000);
    services.faults.clear('save');
    await save;

    expect([getDraftPrice(storage), storage.hasUnsavedChanges()]).toEqual([850_000, true]);
  });

  it('leaves the change unsaved when the write fails', async () => {
    const { services, storage } = await openClientA();
    await commitPrice(storage, 850_000);
    services.faults.fail('save');

    await expect(storage.saveProfile()).rejects.toMatchObject({ failure: { code: 'WRITE_FAILED' } });

    expect([getDraftPrice(storage), storage.hasUnsavedChanges()]).toEqual([850_000, true]);
  });
});

describe('renameProfile', () => {
  it('keeps unsaved changes to the open profile unsaved', async () => {
    const { storage } = await openClientA();
    await commitPrice(storage, 850_000);

    const profile = await storage.renameProfile(clientA.id, 'Client C');

    expect(profile).toEqual({ ...clientA, name: 'Client C' });
    expect(getDraftPrice(storage)).toBe(850_000);
  });

  it("changes the case of a profile's own name without an overwrite", async () => {
    const { storage } = await openClientA();

    await storage.renameProfile(clientA.id, 'CLIENT A');

    expect(getProfileNames(storage)).toEqual(['CLIENT A', 'Client B']);
  });

  it("rejects another profile's name", async () => {
    const { storage } = await openClientA();

    await expect(storage.renameProfile(clientA.id, 'Client B')).rejects.toMatchObject({
      failure: { code: 'NAME_TAKEN' },
    });
  });

  it('keeps unsaved changes when it overwrites the open profile', async () => {
    const { storage } = await openClientA();
    await commitPrice(storage, 850_000);

    await storage.renameProfile(clientB.id, 'Client A', { shouldOverwrite: true });

    expect([storage.draft.getDraft().profileId, getDraftPrice(storage)]).toEqual([clientB.id, 850_000]);
  });

  it('opens the renamed profile when it overwrites the open one', async () => {
    const { storage } = await openClientA();

    await storage.renameProfile(clientB.id, 'Client A', { shouldOverwrite: true });

    expect(getProfileNames(storage)).toEqual(['Client A']);
    expect([storage.draft.getDraft().profileId, getDraftPrice(storage)]).toEqual([clientB.id, 1_400_000]);
  });
});

describe('duplicateProfile', () => {
  it('copies the saved values, not the unsaved ones', async () => {
    const { storage } = await openClientA();
    await commitPrice(storage, 850_000);

    const copy = await storage.duplicateProfile(clientA.id);

    expect(copy).toMatchObject({ name: 'Client A copy', property: { price: 600_000 } });
  });

  it('numbers a copy of a copy', async () => {
    const { storage } = await openClientA();
    const { id } = await storage.duplicateProfile(clientA.id);

    expect((await storage.duplicateProfile(id)).name).toBe('Client A copy 2');
  });

  it('cuts a 60-character name at a code point', async () => {
    const profile = buildProfile({ name: '🏠'.repeat(60) });
    const storage = await openStorage(createFakeServices({ profiles: [profile] }));

    expect((await storage.duplicateProfile(profile.id)).name).toBe(`${'🏠'.repeat(55)} copy`);
  });
});

describe('deleteProfile', () => {
  it('opens a blank profile in place of the open one', async () => {
    const { storage } = await openClientA();

    await storage.deleteProfile(clientA.id);

    expect(storage.draft.getDraft()).toEqual({
      profileId: null,
      input: DEFAULT_PLAN_INPUT,
      saleWorksheet: null,
    });
  });

  it('keeps the draft when another profile is deleted', async () => {
    const { storage } = await openClientA();
    const expectedDraft = storage.draft.getDraft();

    await storage.deleteProfile(clientB.id);

    expect(storage.draft.getDraft()).toBe(expectedDraft);
  });
});

describe('at the profile limit, skipped rows included', () => {
  const profiles = buildProfiles(MAX_PROFILE_COUNT - 1);
  const openFullStorage = () =>
    openStorage(createFakeServices({ profiles, rawRows: { corrupt: { name: '{' } } }));
  const expectedError = { failure: { code: 'PROFILE_LIMIT_REACHED' } };

  it('rejects a new profile', async () => {
    await expect((await openFullStorage()).saveProfileAs('Client A')).rejects.toMatchObject(expectedError);
  });

  it('rejects a duplicate', async () => {
    await expect((await openFullStorage()).duplicateProfile(profiles[0].id)).rejects.toMatchObject(
      expectedError,
    );
  });

  it('allows an overwrite', async () => {
    const profile = await (await openFullStorage()).saveProfileAs('Client 1', { shouldOverwrite: true });

    expect(profile.id).toBe(profiles[0].id);
  });
});
