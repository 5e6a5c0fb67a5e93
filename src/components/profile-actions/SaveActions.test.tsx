import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildPlanInput } from '../../../test/buildPlanInput';
import { buildProfile, buildProfiles } from '../../../test/buildProfile';
import { createSqliteFile } from '../../../test/createSqliteFile';
import {
  answerDialog,
  enterPrice,
  SAVE_BUTTON,
  saveProfileAs,
  typeProfileName,
} from '../../../test/profileActions';
import { advanceTime, renderApp, restartApp, startApp } from '../../../test/renderApp';
import { getPill, openKeypad, pressButton, typeKeys } from '../../../test/userActions';
import { MAX_PROFILE_COUNT, openStorage } from '../../storage';

const clientA = buildProfile({ name: 'Client A' });
const EDITED_CLIENT_A = {
  profiles: [clientA],
  draft: { profileId: clientA.id, input: buildPlanInput({ property: { price: 850_000 } }) },
};

async function readSavedPrices(services) {
  const { profiles } = (await openStorage(services)).getSavedState();
  return profiles.map(({ name, property }) => [name, property.price]);
}

function queryUnsavedDot() {
  return screen.queryByRole('button', { name: 'Save, unsaved changes' });
}

describe('the unsaved dot', () => {
  it('shows after a change and goes when the value is moved back', async () => {
    await renderApp();

    await enterPrice('850000');
    expect(queryUnsavedDot()).toBeOnTheScreen();
    await enterPrice('1000000');
    expect(queryUnsavedDot()).toBeNull();
  });
});

describe('Save', () => {
  it('asks a new profile for a name, which becomes the title', async () => {
    await renderApp();

    await pressButton('Save');
    typeProfileName('Client A');
    await answerDialog('Save');

    expect(screen.getByRole('heading', { name: 'Client A' })).toBeOnTheScreen();
    expect(screen.getByText('Saved “Client A”')).toBeOnTheScreen();
  });

  it('saves an open profile without a question', async () => {
    const services = await renderApp(EDITED_CLIENT_A);

    await pressButton(SAVE_BUTTON);

    expect(await readSavedPrices(services)).toEqual([['Client A', 850_000]]);
    expect(queryUnsavedDot()).toBeNull();
  });

  it('includes the clamped value of an open keypad', async () => {
    const services = await renderApp(EDITED_CLIENT_A);
    await pressButton('Property');
    await openKeypad('Price');
    await typeKeys('5');

    await pressButton(SAVE_BUTTON);

    expect(await readSavedPrices(services)).toEqual([['Client A', 100_000]]);
  });

  it('says "Saved" only once the write has finished', async () => {
    const services = await renderApp(EDITED_CLIENT_A);
    services.faults.hang('save');

    await pressButton(SAVE_BUTTON);
    expect(screen.queryByText(/^Saved/)).toBeNull();
    services.faults.clear('save');
    await advanceTime();
    expect(screen.getByText('Saved “Client A”')).toBeOnTheScreen();
  });

  it('makes one profile from a double tap on each Save button', async () => {
    const services = await renderApp();
    async function doubleTapSave() {
      const button = screen.getByRole('button', { name: 'Save' });
      act(() => [1, 2].forEach(() => fireEvent.press(button)));
      await advanceTime(1_000);
    }

    await doubleTapSave();
    typeProfileName('Client A');
    await doubleTapSave();

    expect(await readSavedPrices(services)).toEqual([['Client A', 1_000_000]]);
    expect(screen.queryByText(/Overwrite|Couldn’t save|Save profile/)).toBeNull();
  });
});

describe('Save As', () => {
  it('suggests a free name and leaves the original as it was', async () => {
    const services = await renderApp(EDITED_CLIENT_A);

    await pressButton('Save As');
    await answerDialog('Save');

    expect(await readSavedPrices(services)).toEqual([
      ['Client A copy', 850_000],
      ['Client A', 1_000_000],
    ]);
  });

  it.each([
    ['  ', 'Enter a name.'],
    ['x'.repeat(61), 'Use 60 characters or fewer.'],
  ])('refuses the name %j', async (name, expectedError) => {
    const services = await renderApp();

    await saveProfileAs(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(await readSavedPrices(services)).toEqual([]);
  });

  it('announces a refusal to a screen reader', async () => {
    await renderApp();

    await saveProfileAs('');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a name.');
  });

  it('keeps one profile when a duplicate name is overwritten', async () => {
    const services = await renderApp(EDITED_CLIENT_A);
    await saveProfileAs(' CLIENT A ');

    await answerDialog('Overwrite');

    expect(await readSavedPrices(services)).toEqual([['CLIENT A', 850_000]]);
  });

  it('returns to the typed name when the overwrite is cancelled', async () => {
    const services = await renderApp(EDITED_CLIENT_A);
    await saveProfileAs('client a');

    await answerDialog('Cancel');

    expect(screen.getByLabelText('Profile name')).toHaveDisplayValue('client a');
    expect(await readSavedPrices(services)).toEqual([['Client A', 1_000_000]]);
  });

  it('closes on the back button', async () => {
    const services = await renderApp();
    await pressButton('Save As');

    act(() => void services.backButton.press());
    await advanceTime(1_000);

    expect(screen.queryByLabelText('Profile name')).toBeNull();
  });

  it('names the limit when there is no room', async () => {
    await renderApp({ profiles: buildProfiles(MAX_PROFILE_COUNT) });

    await saveProfileAs('Client A');

    expect(screen.getByText(/limit of 2,000 profiles/)).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  async function failSave(error?) {
    const services = await renderApp(EDITED_CLIENT_A);
    services.faults.fail('save', error);
    await pressButton(SAVE_BUTTON);
    return services;
  }

  it('names a full disk and never says "Saved"', async () => {
    await failSave(new Error('database or disk is full'));

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Saved/)).toBeNull();
  });

  it('leaves the change unsaved', async () => {
    await failSave();

    await answerDialog('Cancel');

    expect(queryUnsavedDot()).toBeOnTheScreen();
  });

  it('succeeds on Try again', async () => {
    const services = await failSave();
    services.faults.clear('save');

    await answerDialog('Try again');

    expect(await readSavedPrices(services)).toEqual([['Client A', 850_000]]);
  });
});

describe('on a SQLite file', () => {
  let file;

  beforeEach(async () => {
    file = createSqliteFile();
    await startApp(file.createServices());
    await saveProfileAs('Client A');
    await enterPrice('850000');
  });

  afterEach(() => file.delete());

  it('brings unsaved work back after a restart', async () => {
    await restartApp(file.createServices());
    await pressButton('Property');

    expect(screen.getByRole('heading', { name: 'Client A' })).toBeOnTheScreen();
    expect(getPill('Price')).toHaveTextContent('S$850,000');
    expect(queryUnsavedDot()).toBeOnTheScreen();
    expect(screen.getByText('Your unsaved changes are back.')).toBeOnTheScreen();
  });

  it('reports a failed statement and keeps the saved profile', async () => {
    file.failStatement(3);

    await pressButton(SAVE_BUTTON);

    expect(screen.getByRole('heading', { name: 'Couldn’t save' })).toBeOnTheScreen();
    expect(await readSavedPrices(file.createServices())).toEqual([['Client A', 1_000_000]]);
  });
});
