import { readFileSync } from 'node:fs';
import { buildProfile } from '../test/buildProfile';
import { openTab, tapButton } from './harness/controls';
import { getProfileRow, pickBackupFile, swipeProfileRow } from './harness/profiles';
import { testApp } from './harness/testApp';

const NAME = '陈伟 🏠';

testApp(
  'a downloaded backup restores a deleted profile',
  { seed: { profiles: [buildProfile({ name: NAME })] } },
  async (page) => {
    await openTab(page, 'Settings');
    const download = page.waitForEvent('download');
    await tapButton(page, /^Back up/);
    const backupText = readFileSync(await (await download).path(), 'utf8');
    await openTab(page, 'Profiles');
    await swipeProfileRow(page, NAME);
    await tapButton(page, 'Delete');
    await tapButton(page, 'Delete');

    await openTab(page, 'Settings');
    await pickBackupFile(page, backupText);
    await tapButton(page, 'Restore');
    await tapButton(page, 'OK');

    await openTab(page, 'Profiles');
    await getProfileRow(page, NAME).waitFor();
  },
);
