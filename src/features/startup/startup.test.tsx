import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildProfile } from '../../../test/buildProfile';
import { createFakeServices } from '../../../test/createFakeServices';
import { advanceTime, renderApp, restartApp, startApp } from '../../../test/renderApp';
import { dragSlider, getPill, moveSlider, pressButton } from '../../../test/userActions';
import { INPUT_RANGES } from '../../domain';

async function startAppWithFailedRead() {
  const services = createFakeServices({ profiles: [buildProfile()] });
  services.faults.fail('load');
  await startApp(services);
  return services;
}

afterEach(() => jest.restoreAllMocks());

describe('start-up', () => {
  it('keeps the splash screen while storage loads', async () => {
    const services = createFakeServices();
    services.faults.hang('load');

    await startApp(services);

    expect(services.splashScreen.isVisible).toBe(true);
  });

  it('hides the splash screen once the Planner shows', async () => {
    const services = await renderApp();

    expect(services.splashScreen.isVisible).toBe(false);
  });

  it('shows an error and writes nothing when storage cannot be read', async () => {
    const { persistence } = await startAppWithFailedRead();

    expect(screen.getByText('Can’t open your profiles')).toBeOnTheScreen();
    expect(persistence.savedTableNames).toEqual([]);
  });

  it('opens the Planner when Retry succeeds', async () => {
    const { faults } = await startAppWithFailedRead();
    faults.clear('load');

    await pressButton('Retry');

    expect(screen.getByText('Affordable')).toBeOnTheScreen();
  });
});

describe('unsaved work', () => {
  it('returns after a restart, with a notice', async () => {
    const services = await renderApp();
    await dragSlider('Age', INPUT_RANGES.age, 38);

    await restartApp(services);

    expect(getPill('Age')).toHaveTextContent('38');
    expect(screen.getByText('Your unsaved changes are back.')).toBeOnTheScreen();
  });

  it('is written when the app leaves the foreground during a drag', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
    const services = await renderApp();
    moveSlider('Age', INPUT_RANGES.age, 38);

    await act(async () => addListener.mock.lastCall[1]('background'));
    await restartApp(services);

    expect(getPill('Age')).toHaveTextContent('38');
  });

  it('that cannot be stored is reported', async () => {
    const { faults } = await renderApp();
    faults.fail('saveDraft');

    await dragSlider('Age', INPUT_RANGES.age, 38);

    expect(screen.getByText(/^Your changes can’t be stored/)).toBeOnTheScreen();
  });

  it('survives an unexpected error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { backButton } = await renderApp();
    await dragSlider('Age', INPUT_RANGES.age, 38);
    jest.spyOn(backButton, 'addListener').mockImplementationOnce(() => {
      throw new Error('Injected failure of addListener');
    });
    await pressButton(/^BSD/);

    await pressButton('Back to Planner');
    await advanceTime();

    expect(getPill('Age')).toHaveTextContent('38');
  });
});
