import { screen } from '@testing-library/react-native';
import { buildBackupText } from '../../../../test/buildBackupText';
import { buildPlanInput } from '../../../../test/buildPlanInput';
import { buildProfile, buildProfiles } from '../../../../test/buildProfile';
import { answerDialog, listProfileRowNames } from '../../../../test/profileActions';
import { renderApp } from '../../../../test/renderApp';
import { openTab, pressButton } from '../../../../test/userActions';
import { BUILT_IN_RULE_SET } from '../../../domain';
import { MAX_BACKUP_SIZE_BYTES, MAX_PROFILE_COUNT, openStorage, parseBackup } from '../../../storage';

const BACK_UP = /^Back up/;
const RESTORE = /^Restore from a backup/;

const clientA = buildProfile({ name: 'Client A' });
const ruleSet = { ...BUILT_IN_RULE_SET, hdbLtv: 0.8 };
const BACKUP_TEXT = buildBackupText({
  profiles: ['Client A', 'Client B'].map((name) =>
    buildProfile({ name, ...buildPlanInput({ property: { price: 600_000 } }) }),
  ),
  rules: { basedOn: '2027-01-01', ruleSet },
});

async function renderSettings(storedData = { profiles: [clientA] }) {
  const services = await renderApp(storedData);
  await openTab('Settings');
  return services;
}

function pickFile(services, text, details?) {
  services.files.setPickedFile(text, details);
  return pressButton(RESTORE);
}

async function readSavedPrices(services) {
  const { profiles } = (await openStorage(services)).getSavedState();
  return Object.fromEntries(profiles.map(({ name, property }) => [name, property.price]));
}

describe('Back up', () => {
  it('shares a dated file with the profiles and the edited rules', async () => {
    const services = await renderSettings({ profiles: [clientA], ruleSet });

    await pressButton(BACK_UP);

    const [{ uri, fileType, text }] = services.sharing.calls;
    expect([uri, fileType]).toEqual([
      'file:///cache/backups/property-planner-backup-2027-01-10.json',
      'JSON',
    ]);
    expect(parseBackup(text)).toMatchObject({ profiles: [clientA], rules: { ruleSet } });
  });

  it('opens one share sheet on a double tap', async () => {
    const services = await renderSettings();
    services.faults.hang('share');

    await pressButton(BACK_UP);
    await pressButton(BACK_UP);

    expect(services.sharing.calls).toHaveLength(1);
  });

  it('deletes earlier backup files once they are an hour old', async () => {
    const services = await renderSettings();
    const expiredUri = services.files.addFile('backups', 'expired.json', '');
    services.clock.advanceByMs(60 * 60 * 1000);
    const recentUri = services.files.addFile('backups', 'recent.json', '');

    await pressButton(BACK_UP);

    expect([expiredUri, recentUri].map((uri) => services.files.filesByUri.has(uri))).toEqual([false, true]);
  });

  it.each(['writeFile', 'share'])('reports a failure of %s', async (operation) => {
    const services = await renderSettings();
    services.faults.fail(operation);

    await pressButton(BACK_UP);

    expect(screen.getByRole('heading', { name: 'Couldn’t back up' })).toBeOnTheScreen();
  });

  it('says when there is nothing to back up', async () => {
    await renderSettings({});

    await pressButton(BACK_UP);

    expect(screen.getByRole('heading', { name: 'Nothing to back up' })).toBeOnTheScreen();
  });

  it('says that a skipped profile is left out', async () => {
    await renderSettings({ profiles: [clientA], rawRows: { corrupt: { name: '{' } } });

    expect(screen.getByRole('button', { name: BACK_UP })).toHaveTextContent(
      /Leaves out 1 that can’t be opened/,
    );
  });
});

describe('Restore', () => {
  it('says what it will add, and writes nothing yet', async () => {
    const services = await renderSettings({});

    await pickFile(services, BACKUP_TEXT);

    expect(screen.getByText('2 profiles')).toBeOnTheScreen();
    expect(screen.getByText('Client A, Client B')).toBeOnTheScreen();
    expect(screen.getByText('Edited rules')).toBeOnTheScreen();
    expect(services.persistence.savedTableNames).toEqual([]);
  });

  it('reports the result and lists the restored profiles', async () => {
    await pickFile(await renderSettings({}), BACKUP_TEXT);

    await answerDialog('Restore');
    expect(screen.getByText('2 profiles added. Edited rules restored.')).toBeOnTheScreen();
    await answerDialog('OK');
    await openTab('Profiles');

    expect(listProfileRowNames()).toEqual(['Client A', 'Client B']);
  });

  it.each([
    ['Cancel', { 'Client A': 1_000_000 }],
    ['Add only what’s new', { 'Client A': 1_000_000, 'Client B': 600_000 }],
    ['Add and replace', { 'Client A': 600_000, 'Client B': 600_000 }],
  ])('follows the answer "%s" when a profile differs', async (answer, expectedPrices) => {
    const services = await renderSettings();
    await pickFile(services, BACKUP_TEXT);

    await answerDialog(answer);

    expect(await readSavedPrices(services)).toEqual(expectedPrices);
  });

  it('says when the phone already has everything', async () => {
    await pickFile(await renderSettings(), buildBackupText({ profiles: [clientA] }));

    expect(screen.getByRole('heading', { name: 'Nothing to restore' })).toBeOnTheScreen();
  });

  it('shows nothing when the picker is cancelled', async () => {
    await renderSettings();

    await pressButton(RESTORE);

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('deletes its copy of the picked file', async () => {
    const services = await renderSettings();

    await pickFile(services, BACKUP_TEXT);

    expect(services.files.filesByUri.size).toBe(0);
  });

  it.each([
    ['a wrong file', '%PDF-1.7', /isn’t a Loan Planner backup/],
    ['a truncated file', BACKUP_TEXT.slice(0, 500), /incomplete or damaged/],
    [
      'a newer file',
      BACKUP_TEXT.replace('"schemaVersion": 1', '"schemaVersion": 2'),
      /newer version of the app/,
    ],
    [
      'an invalid profile',
      BACKUP_TEXT.replace('600000', '5'),
      /Profile 1, “Client A”, .*\(property\.price\)/,
    ],
    [
      'too many profiles',
      buildBackupText({ profiles: buildProfiles(MAX_PROFILE_COUNT) }),
      /2,001 profiles, and the limit is 2,000/,
    ],
  ])('names the cause for %s and changes nothing', async (_description, text, expectedMessage) => {
    const services = await renderSettings();

    await pickFile(services, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.persistence.savedTableNames).toEqual([]);
  });

  it('refuses a file over 10 MB without reading it', async () => {
    const services = await renderSettings();
    services.faults.hang('readFile');

    await pickFile(services, BACKUP_TEXT, { sizeBytes: MAX_BACKUP_SIZE_BYTES + 1 });

    expect(screen.getByText(/over 10 MB/)).toBeOnTheScreen();
  });

  it('reports a file that cannot be read', async () => {
    const services = await renderSettings();
    services.faults.fail('readFile');

    await pickFile(services, BACKUP_TEXT);

    expect(screen.getByText(/This file couldn’t be read/)).toBeOnTheScreen();
  });

  it('reports a failed write and changes nothing', async () => {
    const services = await renderSettings();
    services.faults.fail('save');
    await pickFile(services, BACKUP_TEXT);

    await answerDialog('Add and replace');

    expect(screen.getByRole('heading', { name: 'Couldn’t restore' })).toBeOnTheScreen();
    expect(await readSavedPrices(services)).toEqual({ 'Client A': 1_000_000 });
  });
});
