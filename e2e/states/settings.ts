import type { Page } from 'playwright-core';
import { RULE_GROUPS } from '../../src/components/rules/ruleGroups';
import { BUILT_IN_RULE_SET, type RuleSet } from '../../src/domain';
import { SAMPLE_PREPARED_BY } from '../../test/samplePreparedBy';
import { openTab, tapButton } from '../harness/controls';
import { enterValue, typeValue } from '../harness/keypad';
import type { ScreenState } from '../harness/screenState';
import { scrollIntoView } from '../harness/touch';

const EDITED_RULE_SET: RuleSet = {
  ...BUILT_IN_RULE_SET,
  effectiveFrom: '2027-03-01',
  ltvTiers: BUILT_IN_RULE_SET.ltvTiers.map((tier) =>
    tier.loanCount === 0 ? { ...tier, maxLtv: 0.7225, minCashPct: 12.25 } : tier,
  ),
  tdsrCap: 0.6,
  stressRateFloorPct: 4.5,
  bsdBands: [
    { upTo: 1_000_000, ratePct: 3 },
    { upTo: 20_000_000, ratePct: 10.25 },
    { upTo: null, ratePct: 12 },
  ],
};
const EDITED = { ruleSet: EDITED_RULE_SET };

function openSettings(page: Page) {
  return openTab(page, 'Settings');
}

async function tapSetting(page: Page, name: string) {
  await openSettings(page);
  await tapButton(page, new RegExp(`^${name}`));
}

async function enterInvalidDetails(page: Page) {
  await tapSetting(page, 'Prepared by');
  await page.getByRole('textbox', { name: 'Phone' }).fill('8000');
  await page.getByRole('textbox', { name: 'CEA number' }).fill('12345');
  await page.getByRole('textbox', { name: 'Name' }).fill('Agent A');
}

const GROUP_STATES: ScreenState[] = Object.entries(RULE_GROUPS).map(([groupId, { title }]) => ({
  name: `settings-group-${groupId.toLowerCase().replace('_', '-')}`,
  steps: (page) => tapSetting(page, title),
}));

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings-home-built-in', steps: openSettings },
  { name: 'settings-home-edited', seed: EDITED, steps: openSettings },
  {
    name: 'settings-home-end',
    seed: { ...EDITED, preparedBy: SAMPLE_PREPARED_BY },
    steps: async (page) => {
      await openSettings(page);
      await scrollIntoView(page.getByRole('button', { name: /^About/ }));
    },
  },
  {
    name: 'settings-home-newer-rules',
    seed: { ruleSet: { ...EDITED_RULE_SET, effectiveFrom: '2026-01-01' }, rulesBasedOn: '2026-01-01' },
    steps: openSettings,
  },
  {
    name: 'settings-home-unreadable-rules',
    seed: { ruleSet: { ...BUILT_IN_RULE_SET, tdsrCap: 7 } },
    steps: openSettings,
  },
  { name: 'settings-changes', seed: EDITED, steps: (page) => tapSetting(page, '\\d+ changes') },
  { name: 'settings-reset-question', seed: EDITED, steps: (page) => tapSetting(page, 'Reset to built-in') },
  ...GROUP_STATES,
  { name: 'settings-edited-values', seed: EDITED, steps: (page) => tapSetting(page, 'Income tests') },
  { name: 'settings-edited-tiers', seed: EDITED, steps: (page) => tapSetting(page, 'Bank loan limits') },
  { name: 'settings-edited-bands', seed: EDITED, steps: (page) => tapSetting(page, 'Buyer’s stamp duty') },
  {
    name: 'settings-edit-keypad',
    isTransient: true,
    steps: async (page) => {
      await tapSetting(page, 'Bank loan limits');
      await typeValue(page, 'Min. cash with 2+ other loans (long tenure)', '30');
    },
  },
  {
    name: 'settings-edit-invalid',
    isTransient: true,
    steps: async (page) => {
      await tapSetting(page, 'Bank loan limits');
      await enterValue(page, 'LTV with no other loan', '98');
    },
  },
  {
    name: 'settings-edit-failed-save',
    controls: { faults: { save: 'fail' } },
    steps: async (page) => {
      await tapSetting(page, 'Income tests');
      await enterValue(page, 'TDSR cap', '60');
    },
  },
  { name: 'settings-prepared-by-empty', steps: (page) => tapSetting(page, 'Prepared by') },
  {
    name: 'settings-prepared-by-filled',
    seed: { preparedBy: SAMPLE_PREPARED_BY },
    steps: (page) => tapSetting(page, 'Prepared by'),
  },
  { name: 'settings-prepared-by-errors', steps: enterInvalidDetails },
  {
    name: 'settings-prepared-by-discard-question',
    steps: async (page) => {
      await enterInvalidDetails(page);
      await tapButton(page, 'Back');
    },
  },
  { name: 'settings-about', steps: (page) => tapSetting(page, 'About') },
];
