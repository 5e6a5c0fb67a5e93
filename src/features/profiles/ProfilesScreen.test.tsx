import { fireEvent, screen } from '@testing-library/react-native';
import { buildPlanInput } from '../../../test/buildPlanInput';
import { buildProfile, buildProfiles } from '../../../test/buildProfile';
import { createSqliteFile } from '../../../test/createSqliteFile';
import {
  answerDialog,
  enterPrice,
  getProfileRow,
  listProfileRowNames,
  saveProfileAs,
  typeProfileName,
} from '../../../test/profileActions';
import { advanceTime, renderApp, restartApp, startApp } from '../../../test/renderApp';
import { getPill, openTab, pressButton } from '../../../test/userActions';
import { BUILT_IN_RULE_SET, DEFAULT_PLAN_INPUT } from '../../domain';
import { MAX_PROFILE_COUNT } from '../../storage';

const EMPTY_TEXT = 'No saved profiles yet — save one from Planner.';

const clientA = buildProfile({ name: 'Client A' });
const clientB = buildProfile({
  name: 'Client B',
  updatedAt: '2026-12-28T10:00:00.000Z',
  ...buildPlanInput({ property: { price: 1_400_000 } }),
});
const SAVED = { profiles: [clientB, clientA], draft: { profileId: clientA.id, input: DEFAULT_PLAN_INPUT } };
const UNSAVED = {
  ...SAVED,
  draft: { profileId: clientA.id, input: buildPlanInput({ property: { price: 850_000 } }) },
};

async function renderProfiles(storedData) {
  const services = await renderApp(storedData);
  await openTab('Profiles');
  return services;
}

async function tapProfile(name) {
  fireEvent.press(getProfileRow(name));
  await advanceTime();
}

async function runScreenReaderAction(name, actionName) {
  fireEvent(getProfileRow(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

function typeQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox', { name: 'Search by name' }), query);
}

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

describe('a clean install', () => {
  it('shows the empty state, and default values in the Planner', async () => {
    await renderProfiles({});
    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();

    await pressButton('Go to Planner');
    await pressButton('Property');

    expect(getHeading('New profile')).toBeOnTheScreen();
    expect(getPill('Price')).toHaveTextContent('S$1,000,000');
  });
});

describe('the list', () => {
  it('puts the most recently updated profile first', async () => {
    await renderProfiles(SAVED);

    expect(listProfileRowNames()).toEqual(['Client A', 'Client B']);
  });

  it('shows the name, date, price and status', async () => {
    await renderProfiles(SAVED);

    expect(getProfileRow('Client B')).toHaveTextContent('Client BS$1,400,00028 Dec 2026Not affordable');
  });

  it('marks the open profile, with its saved price', async () => {
    await renderProfiles(UNSAVED);

    expect(getProfileRow('Client A')).toHaveTextContent(/S\$1,000,000Open now/);
  });

  it('takes each status from the edited rules', async () => {
    await renderProfiles({ ...SAVED, ruleSet: { ...BUILT_IN_RULE_SET, tdsrCap: 0.1 } });

    expect(getProfileRow('Client A')).toHaveTextContent(/Not affordable/);
  });

  it('mounts only the first rows at the profile limit', async () => {
    await renderProfiles({ profiles: buildProfiles(MAX_PROFILE_COUNT) });

    expect(listProfileRowNames()).toHaveLength(10);
  });

  it('names each skipped profile and its reason in a banner that stays', async () => {
    const rawRows = { corrupt: { name: '"Client C"' }, newer: { name: '"Client D"', schemaVersion: '2' } };
    await renderProfiles({ ...SAVED, rawRows });

    await advanceTime(10_000);

    expect(screen.getByText(/“Client C” is damaged.\s“Client D” needs a newer version/)).toBeOnTheScreen();
  });

  it('is preceded by a notice of skipped profiles at start-up', async () => {
    await renderApp({ rawRows: { corrupt: { name: '{' } } });

    expect(screen.getByText(/^1 profile couldn’t be opened/)).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('filters by name', async () => {
    await renderProfiles(SAVED);

    typeQuery('b');

    expect(listProfileRowNames()).toEqual(['Client B']);
  });

  it('offers the whole list when nothing matches', async () => {
    await renderProfiles(SAVED);
    typeQuery('Penthouse');

    await pressButton('Show all profiles');

    expect(listProfileRowNames()).toEqual(['Client A', 'Client B']);
  });
});

describe('opening a profile', () => {
  it('restores the saved values of the open profile after the discard question', async () => {
    await renderApp();
    await saveProfileAs('Client A');
    await enterPrice('850000');
    await openTab('Profiles');

    await tapProfile('Client A');
    await answerDialog('Discard');

    expect(getPill('Price')).toHaveTextContent('S$1,000,000');
  });

  it('shows it in the Planner without a question when nothing is unsaved', async () => {
    await renderProfiles(SAVED);

    await tapProfile('Client B');

    expect(getHeading('Client B')).toBeOnTheScreen();
  });

  it('keeps the unsaved changes on Cancel', async () => {
    await renderProfiles(UNSAVED);
    await tapProfile('Client B');

    await answerDialog('Cancel');
    await openTab('Planner');

    expect(getHeading('Client A')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save, unsaved changes' })).toBeOnTheScreen();
  });

  it('can save the changes first', async () => {
    await renderProfiles(UNSAVED);
    await tapProfile('Client B');

    await answerDialog('Save first');
    await openTab('Profiles');

    expect(getProfileRow('Client A')).toHaveTextContent(/S\$850,000/);
    expect(getProfileRow('Client B')).toHaveTextContent(/Open now/);
  });

  it('does not happen when saving first fails', async () => {
    const services = await renderProfiles(UNSAVED);
    services.faults.fail('save');
    await tapProfile('Client B');

    await answerDialog('Save first');
    await answerDialog('Cancel');

    expect(getProfileRow('Client A')).toHaveTextContent(/Open now/);
  });
});

describe('New profile', () => {
  it('starts a blank profile after the discard question', async () => {
    await renderProfiles(UNSAVED);

    await pressButton('New profile');
    await answerDialog('Discard');

    expect(getHeading('New profile')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

describe('row actions', () => {
  it('are offered to a screen reader', async () => {
    await renderProfiles(SAVED);

    const labels = getProfileRow('Client A').props.accessibilityActions.map(({ label }) => label);

    expect(labels).toEqual(['Rename', 'Duplicate', 'Delete']);
  });

  it('are offered on a long press', async () => {
    await renderProfiles(SAVED);
    fireEvent(getProfileRow('Client B'), 'longPress');

    await answerDialog('Duplicate');

    expect(listProfileRowNames()).toEqual(['Client B copy', 'Client A', 'Client B']);
  });

  it("rename the open profile in the Planner's title", async () => {
    await renderProfiles(SAVED);
    await runScreenReaderAction('Client A', 'rename');

    typeProfileName('陈伟 🏠');
    await answerDialog('Rename');
    await openTab('Planner');

    expect(getHeading('陈伟 🏠')).toBeOnTheScreen();
  });

  it('ask before a rename overwrites another profile', async () => {
    await renderProfiles(SAVED);
    await runScreenReaderAction('Client A', 'rename');
    typeProfileName('client b');

    await answerDialog('Rename');
    await answerDialog('Overwrite');

    expect(listProfileRowNames()).toEqual(['client b']);
  });
});

describe('deleting a profile', () => {
  it('does nothing on Cancel', async () => {
    await renderProfiles(SAVED);
    await runScreenReaderAction('Client B', 'delete');

    await answerDialog('Cancel');

    expect(listProfileRowNames()).toEqual(['Client A', 'Client B']);
  });

  it('leaves a blank profile in the Planner when it was open', async () => {
    await renderProfiles(SAVED);
    await runScreenReaderAction('Client A', 'delete');

    await answerDialog('Delete');
    await openTab('Planner');

    expect(getHeading('New profile')).toBeOnTheScreen();
  });

  it('keeps it in the list when the write fails', async () => {
    const services = await renderProfiles(SAVED);
    services.faults.fail('save');
    await runScreenReaderAction('Client B', 'delete');

    await answerDialog('Delete');
    expect(getHeading('Couldn’t delete')).toBeOnTheScreen();
    await answerDialog('Cancel');

    expect(listProfileRowNames()).toEqual(['Client A', 'Client B']);
  });

  describe('on a SQLite file', () => {
    let file;

    beforeEach(() => {
      file = createSqliteFile();
    });

    afterEach(() => file.delete());

    it('removes it from the list, also after a restart', async () => {
      await startApp(file.createServices());
      await saveProfileAs('Client A');
      await saveProfileAs('Client B');
      await openTab('Profiles');

      await runScreenReaderAction('Client A', 'delete');
      await answerDialog('Delete');
      expect(listProfileRowNames()).toEqual(['Client B']);

      await restartApp(file.createServices());
      await openTab('Profiles');
      expect(listProfileRowNames()).toEqual(['Client B']);
    });
  });
});
