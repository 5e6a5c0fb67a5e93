import { buildBackupText } from '../../../test/buildBackupText';
import { buildPlanInput } from '../../../test/buildPlanInput';
import { buildProfile, buildProfiles } from '../../../test/buildProfile';
import { createFakeServices } from '../../../test/createFakeServices';
import { commitPrice, getDraftPrice, getProfileNames } from '../../../test/storageDriver';
import { BUILT_IN_RULE_SET } from '../../domain';
import { EMPTY_PREPARED_BY, MAX_PROFILE_COUNT, openStorage, parseBackup } from '..';

const clientA = buildProfile({ name: 'Client A' });
const clientB = buildProfile({ name: 'Client B' });
const changedClientA = buildProfile({
  name: 'client a',
  ...buildPlanInput({ property: { price: 600_000 } }),
});
const ruleSet = { ...BUILT_IN_RULE_SET, hdbLtv: 0.8 };
const otherRules = { basedOn: '2027-01-01', ruleSet: { ...BUILT_IN_RULE_SET, msrCap: 0.35 } };
const preparedBy = { ...EMPTY_PREPARED_BY, agency: 'Agency A' };

const openFakeStorage = (storedData) => openStorage(createFakeServices(storedData));
const buildBackup = (overrides) => parseBackup(buildBackupText(overrides));

describe('previewRestore', () => {
  it('separates added, replacing and unchanged profiles', async () => {
    const storage = await openFakeStorage({ profiles: [clientA, clientB] });
    const backup = buildBackup({ profiles: [changedClientA, clientB, buildProfile({ name: 'Client C' })] });

    expect(storage.previewRestore(backup)).toMatchObject({
      addedProfiles: [{ name: 'Client C' }],
      replacingProfiles: [{ name: 'client a' }],
      unchangedProfileCount: 1,
    });
  });

  it('says which settings are added and which are replaced', async () => {
    const storage = await openFakeStorage({ ruleSet });

    expect(storage.previewRestore(buildBackup({ rules: otherRules, preparedBy }))).toMatchObject({
      rulesEffect: 'REPLACE',
      preparedByEffect: 'ADD',
    });
  });

  it('counts unreadable stored rules as replaced', async () => {
    const storage = await openFakeStorage({ ruleSet: { ...ruleSet, tdsrCap: 7 } });

    expect(storage.previewRestore(buildBackup({ rules: otherRules })).rulesEffect).toBe('REPLACE');
  });
});

describe('restoreBackup', () => {
  it('gives a new phone the same profiles, rules and prepared-by details', async () => {
    const oldStorage = await openFakeStorage({ profiles: [clientA, clientB], ruleSet, preparedBy });
    const newStorage = await openFakeStorage({});

    await newStorage.restoreBackup(parseBackup(await oldStorage.createBackup()), { shouldReplace: false });

    expect(newStorage.getSavedState()).toEqual(oldStorage.getSavedState());
  });

  it('only adds what is missing without shouldReplace', async () => {
    const storage = await openFakeStorage({ profiles: [clientA], ruleSet });
    const backup = buildBackup({ profiles: [changedClientA, clientB], rules: otherRules });

    await storage.restoreBackup(backup, { shouldReplace: false });

    expect(storage.getSavedState()).toMatchObject({ profiles: [clientB, clientA], editedRules: { ruleSet } });
  });

  it('replaces the profile of the same name and the rules with shouldReplace', async () => {
    const storage = await openFakeStorage({ profiles: [clientA], ruleSet });

    await storage.restoreBackup(buildBackup({ profiles: [changedClientA], rules: otherRules }), {
      shouldReplace: true,
    });

    expect(storage.getSavedState()).toMatchObject({
      profiles: [{ ...changedClientA, id: clientA.id }],
      editedRules: otherRules,
    });
  });

  it('keeps the profiles and settings that the backup lacks', async () => {
    const storage = await openFakeStorage({ profiles: [clientA], ruleSet, preparedBy });
    const expectedState = storage.getSavedState();

    await storage.restoreBackup(buildBackup({}), { shouldReplace: true });

    expect(storage.getSavedState()).toEqual(expectedState);
  });

  it('keeps a profile that was renamed after the backup', async () => {
    const storage = await openFakeStorage({ profiles: [{ ...clientA, name: 'Client C' }] });

    await storage.restoreBackup(buildBackup({ profiles: [clientA] }), { shouldReplace: true });

    expect(getProfileNames(storage)).toEqual(['Client A', 'Client C']);
  });

  it('leaves a skipped row that has the id of a restored profile', async () => {
    const services = createFakeServices({ rawRows: { [clientA.id]: { schemaVersion: '2' } } });

    await (
      await openStorage(services)
    ).restoreBackup(buildBackup({ profiles: [clientA] }), { shouldReplace: true });

    expect((await openStorage(services)).getSavedState()).toMatchObject({
      profiles: [{ name: 'Client A' }],
      skippedProfiles: [{ id: clientA.id }],
    });
  });

  it('keeps both of two backup profiles with one name and one id', async () => {
    const storage = await openFakeStorage({});

    await storage.restoreBackup(buildBackup({ profiles: [clientA, clientA] }), { shouldReplace: true });

    expect(getProfileNames(storage)).toEqual(['Client A', 'Client A copy']);
    expect(storage.getSavedState().profilesById.size).toBe(2);
  });

  it('reloads the open profile when it is replaced', async () => {
    const storage = await openFakeStorage({ profiles: [clientA] });
    await storage.openProfile(clientA.id);

    await storage.restoreBackup(buildBackup({ profiles: [changedClientA] }), { shouldReplace: true });

    expect(getDraftPrice(storage)).toBe(600_000);
  });

  it('keeps unsaved changes when the open profile is replaced', async () => {
    const storage = await openFakeStorage({ profiles: [clientA] });
    await storage.openProfile(clientA.id);
    await commitPrice(storage, 850_000);

    await storage.restoreBackup(buildBackup({ profiles: [changedClientA] }), { shouldReplace: true });

    expect(getDraftPrice(storage)).toBe(850_000);
  });

  it('rejects a backup that would pass the profile limit, and changes nothing', async () => {
    const storage = await openFakeStorage({ profiles: [clientA] });
    const backup = buildBackup({ profiles: buildProfiles(MAX_PROFILE_COUNT) });

    await expect(storage.restoreBackup(backup, { shouldReplace: true })).rejects.toMatchObject({
      failure: { code: 'BACKUP_EXCEEDS_PROFILE_LIMIT', resultingCount: 2_001 },
    });
    expect(getProfileNames(storage)).toEqual(['Client A']);
  });
});
