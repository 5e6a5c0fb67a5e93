import type { Page } from 'playwright-core';
import { encodeProfileRow } from '../../src/storage/formats/profileRow';
import { buildPlanInput, type PlanInputOverrides } from '../../test/buildPlanInput';
import { buildProfile } from '../../test/buildProfile';
import { PURCHASE_CASES } from '../../test/cases/purchaseCases';
import { openTab, tapButton } from '../harness/controls';
import { fillField, getProfileRow, swipeProfileRow } from '../harness/profiles';
import type { ScreenState } from '../harness/screenState';
import { longPressElement, tapElement } from '../harness/touch';

const LONG_NAME = 'Second viewing of the corner unit near the park, high floor.';

function buildDatedProfile(name: string, updatedDate: string, overrides: PlanInputOverrides) {
  return buildProfile({ name, updatedAt: `${updatedDate}T10:00:00.000Z`, ...buildPlanInput(overrides) });
}

const CLIENT_A = buildDatedProfile('Client A', '2027-01-10', PURCHASE_CASES.hdbResale.overrides);
const LONG_NAME_PROFILE = buildDatedProfile(LONG_NAME, '2027-01-10', { property: { price: 20_000_000 } });
const PROFILES = [
  CLIENT_A,
  buildDatedProfile('Client B', '2027-01-09', PURCHASE_CASES.shortOfDuty.overrides),
  buildDatedProfile('Client C', '2027-01-04', { property: { price: 1_800_000 }, funds: { cash: 900_000 } }),
  buildDatedProfile('New EC', '2026-12-28', { property: { type: 'EC', saleType: 'NEW', price: 1_450_000 } }),
  buildDatedProfile('Right-sizing at 55', '2026-12-14', {
    buyers: [{ age: 55 }],
    property: { type: 'HDB', price: 450_000 },
  }),
];

const SAVED = {
  profiles: PROFILES,
  draft: { profileId: CLIENT_A.id, input: buildPlanInput(PURCHASE_CASES.hdbResale.overrides) },
};
const UNSAVED = { profiles: PROFILES, draft: { profileId: CLIENT_A.id, input: buildPlanInput() } };
const LONG_NAME_OPEN = {
  profiles: [LONG_NAME_PROFILE, ...PROFILES],
  draft: { profileId: LONG_NAME_PROFILE.id, input: buildPlanInput({ property: { price: 20_000_000 } }) },
};

const SKIPPED_ROWS = {
  corrupt: { name: '"Client D"', funds: '{' },
  newer: { ...encodeProfileRow(buildProfile({ name: 'Client E' })), schemaVersion: '2' },
};

function inProfiles(steps?: (page: Page) => Promise<unknown>) {
  return async (page: Page) => {
    await openTab(page, 'Profiles');
    await steps?.(page);
  };
}

async function submitName(page: Page, name: string) {
  await tapButton(page, 'Save As');
  await fillField(page, 'Profile name', name);
  await tapButton(page, 'Save');
}

export const PROFILES_STATES: ScreenState[] = [
  { name: 'profiles-empty', steps: inProfiles() },
  { name: 'profiles-list', seed: SAVED, steps: inProfiles() },
  { name: 'profiles-long-name', seed: LONG_NAME_OPEN, steps: inProfiles() },
  {
    name: 'profiles-swiped',
    seed: SAVED,
    isTransient: true,
    steps: inProfiles((page) => swipeProfileRow(page, 'Client C')),
  },
  {
    name: 'profiles-long-press',
    seed: SAVED,
    steps: inProfiles((page) => longPressElement(getProfileRow(page, 'Client B'))),
  },
  {
    name: 'profiles-no-match',
    seed: SAVED,
    steps: inProfiles((page) => fillField(page, 'Search by name', 'Penthouse')),
  },
  { name: 'profiles-skipped', seed: { ...SAVED, rawRows: SKIPPED_ROWS }, steps: inProfiles() },
  {
    name: 'profiles-discard',
    seed: UNSAVED,
    steps: inProfiles((page) => tapElement(getProfileRow(page, 'Client B'))),
  },
  {
    name: 'profiles-delete',
    seed: LONG_NAME_OPEN,
    steps: inProfiles(async (page) => {
      await swipeProfileRow(page, LONG_NAME);
      await tapButton(page, 'Delete');
    }),
  },
  { name: 'save-name', steps: (page) => tapButton(page, 'Save') },
  { name: 'save-name-empty', steps: (page) => submitName(page, '') },
  { name: 'save-name-too-long', steps: (page) => submitName(page, `${LONG_NAME} Again.`) },
  { name: 'save-overwrite', seed: SAVED, steps: (page) => submitName(page, 'client b') },
  { name: 'save-done', isTransient: true, steps: (page) => submitName(page, 'Client A') },
  {
    name: 'save-failed',
    seed: UNSAVED,
    controls: { faults: { save: 'fail' } },
    steps: (page) => tapButton(page, /^Save, /),
  },
];
