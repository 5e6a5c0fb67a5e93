import type { Page } from 'playwright-core';
import { BUILT_IN_RULE_SET } from '../../src/domain';
import { buildBackupText } from '../../test/buildBackupText';
import { buildPlanInput } from '../../test/buildPlanInput';
import { buildProfiles } from '../../test/buildProfile';
import { openTab, tapButton } from '../harness/controls';
import { pickBackupFile } from '../harness/profiles';
import type { ScreenState } from '../harness/screenState';

const BACKUP_TEXT = buildBackupText({
  profiles: buildProfiles(12),
  rules: { basedOn: BUILT_IN_RULE_SET.effectiveFrom, ruleSet: { ...BUILT_IN_RULE_SET, hdbLtv: 0.8 } },
});

async function startRestore(page: Page, text: string) {
  await openTab(page, 'Settings');
  await pickBackupFile(page, text);
}

export const BACKUP_STATES: ScreenState[] = [
  { name: 'backup-preview', steps: (page) => startRestore(page, BACKUP_TEXT) },
  {
    name: 'backup-preview-replacing',
    seed: { profiles: buildProfiles(2, buildPlanInput({ property: { price: 900_000 } })) },
    steps: (page) => startRestore(page, BACKUP_TEXT),
  },
  {
    name: 'backup-restored',
    steps: async (page) => {
      await startRestore(page, BACKUP_TEXT);
      await tapButton(page, 'Restore');
    },
  },
  { name: 'backup-damaged', steps: (page) => startRestore(page, BACKUP_TEXT.slice(0, 500)) },
];
