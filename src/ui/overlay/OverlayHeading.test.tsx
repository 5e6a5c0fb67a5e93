import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../test/buildProfile';
import { answerDialog, saveProfileAs } from '../../../test/profileActions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { TRANSITION_DURATION_MS } from '../tokens';

function listFocusedTitles({ screenReader }) {
  return screenReader.focusedViews.map((view) => view.props.children.props.children);
}

describe('screen reader focus', () => {
  it.each([
    ['an explanation', /^Min\. cash/, 'Minimum cash'],
    ['the status sheet', /^Affordable, /, 'Highest price you can afford'],
    ['a dialog', 'Save', 'Save profile'],
  ])('moves to the heading of %s', async (_, buttonName, expectedTitle) => {
    const services = await renderApp();

    await pressButton(buttonName);
    await advanceTime(TRANSITION_DURATION_MS);

    expect(listFocusedTitles(services)).toEqual([expectedTitle]);
  });

  it('does not move to a sheet that closes during its opening transition', async () => {
    const services = await renderApp();
    await pressButton(/^Min\. cash/);

    await pressButton('Close');
    await advanceTime(TRANSITION_DURATION_MS);

    expect(listFocusedTitles(services)).toEqual([]);
  });

  it('returns to a dialog when the dialog above it closes', async () => {
    const services = await renderApp({ profiles: [buildProfile({ name: 'Client A' })] });
    await saveProfileAs('Client A');

    await answerDialog('Cancel');

    expect(listFocusedTitles(services).slice(-2)).toEqual(['Overwrite this profile?', 'Save profile']);
  });

  it('cannot reach the screen behind a sheet', async () => {
    await renderApp();

    await pressButton(/^Min\. cash/);

    expect(screen.queryByRole('button', { name: /^Max loan/ })).toBeNull();
  });
});
