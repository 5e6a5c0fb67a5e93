import { buildPlanInput } from '../../test/buildPlanInput';
import { createFakeServices } from '../../test/createFakeServices';
import { commitPrice } from '../../test/storageDriver';
import { BUILT_IN_RULE_SET, DEFAULT_PLAN_INPUT, findMaxPrice } from '../domain';
import { openStorage } from '.';

let storage;

beforeEach(async () => {
  storage = await openStorage(createFakeServices());
});

describe('getPlanState', () => {
  it('returns the same state while the input and the rules are unchanged', async () => {
    const expectedState = storage.getPlanState();

    await storage.saveProfileAs('Client A');

    expect(storage.getPlanState()).toBe(expectedState);
  });

  it('follows the draft', async () => {
    await commitPrice(storage, 800_000);

    expect(storage.getPlanState().plan.ltvLimit).toBe(600_000);
  });

  it('follows the rules', async () => {
    await storage.saveRules({ ...BUILT_IN_RULE_SET, bsdBands: [{ upTo: null, ratePct: 2 }] });

    expect(storage.getPlanState().plan.bsd).toBe(20_000);
  });

  it('gives the highest affordable price', () => {
    expect(storage.getPlanState().getMaxPrice()).toBe(findMaxPrice(DEFAULT_PLAN_INPUT, BUILT_IN_RULE_SET));
  });
});

describe('subscribeToPlanState', () => {
  it('notifies of draft and rule changes until unsubscribed', async () => {
    const listener = jest.fn();
    const unsubscribe = storage.subscribeToPlanState(listener);

    await commitPrice(storage, 800_000);
    await storage.saveRules({ ...BUILT_IN_RULE_SET, hdbLtv: 0.8 });
    unsubscribe();
    await commitPrice(storage, 900_000);

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describe('hasUnsavedChanges', () => {
  it('is true after a change', async () => {
    await commitPrice(storage, 800_000);

    expect(storage.hasUnsavedChanges()).toBe(true);
  });

  it('ignores the loan amount while the loan follows the maximum', () => {
    const input = buildPlanInput({ loan: { amount: 500_000, isAmountManual: false } });

    storage.draft.previewDraft({ profileId: null, input, saleWorksheet: null });

    expect(storage.hasUnsavedChanges()).toBe(false);
  });

  it('is false once the value is moved back', async () => {
    await commitPrice(storage, 800_000);
    await storage.saveProfileAs('Client A');

    await commitPrice(storage, 900_000);
    await commitPrice(storage, 800_000);

    expect(storage.hasUnsavedChanges()).toBe(false);
  });
});
