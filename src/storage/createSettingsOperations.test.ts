import { createFakeServices } from '../../test/createFakeServices';
import { BUILT_IN_RULE_SET } from '../domain';
import { EMPTY_PREPARED_BY, openStorage } from '.';

const EDITED_RULE_SET = { ...BUILT_IN_RULE_SET, hdbLtv: 0.8 };

describe('saveRules', () => {
  it('stores nothing once every value is back to the built-in one', async () => {
    const storage = await openStorage(createFakeServices({ ruleSet: EDITED_RULE_SET }));

    await storage.saveRules({ ...BUILT_IN_RULE_SET });

    expect(storage.getSavedState().editedRules).toBeNull();
  });

  it('keeps the date of the built-in rules that the first edit was based on', async () => {
    const storage = await openStorage(
      createFakeServices({ ruleSet: EDITED_RULE_SET, rulesBasedOn: '2026-01-01' }),
    );

    await storage.saveRules({ ...EDITED_RULE_SET, msrCap: 0.35 });

    expect(storage.getSavedState().editedRules.basedOn).toBe('2026-01-01');
  });

  it('applies an update function on top of a pending write', async () => {
    const storage = await openStorage(createFakeServices());

    void storage.saveRules(EDITED_RULE_SET);
    await storage.saveRules((ruleSet) => ({ ...ruleSet, msrCap: 0.35 }));

    expect(storage.getSavedState().editedRules.ruleSet).toEqual({ ...EDITED_RULE_SET, msrCap: 0.35 });
  });

  it('rejects an invalid rule set and names the field', async () => {
    const storage = await openStorage(createFakeServices());

    await expect(storage.saveRules({ ...BUILT_IN_RULE_SET, tdsrCap: 2 })).rejects.toMatchObject({
      failure: { code: 'INVALID_VALUE', fieldPath: 'tdsrCap' },
    });
  });
});

describe('savePreparedBy', () => {
  it('stores nothing when every detail is empty', async () => {
    const storage = await openStorage(
      createFakeServices({ preparedBy: { ...EMPTY_PREPARED_BY, agency: 'Agency A' } }),
    );

    await storage.savePreparedBy({ ...EMPTY_PREPARED_BY });

    expect(storage.getSavedState().preparedBy).toBeNull();
  });
});
