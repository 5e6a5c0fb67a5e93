import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { advanceTime, renderApp, restartApp } from '../../../../test/renderApp';
import { openTab, pressButton } from '../../../../test/userActions';
import { EMPTY_PREPARED_BY } from '../../../storage';

async function openForm() {
  await openTab('Settings');
  await pressButton(/^Prepared by/);
}

async function renderForm(storedData) {
  const services = await renderApp(storedData);
  await openForm();
  return services;
}

async function reopenFormAfterRestart(services) {
  await restartApp(services);
  await openForm();
}

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function moveAppToBackground() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
  act(() => listeners.at(-1)('background'));
  await advanceTime();
}

it.each(['Done', 'Back'])('saves the details on %s', async (buttonName) => {
  await renderForm();
  typeText('Name', 'Agent A');
  typeText('Agency', 'Example Realty');

  await pressButton(buttonName);

  expect(screen.getByRole('button', { name: /^Prepared by/ })).toHaveTextContent(/Agent A · Example Realty/);
});

it('saves the details when the app leaves the foreground', async () => {
  const services = await renderForm();
  typeText('Name', 'Agent A');

  await moveAppToBackground();
  await reopenFormAfterRestart(services);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Agent A');
});

it('deletes a detail that is cleared', async () => {
  await renderForm({ preparedBy: { ...EMPTY_PREPARED_BY, name: 'Agent A' } });
  typeText('Name', '');

  await pressButton('Done');

  expect(screen.getByText('Add your details to each PDF')).toBeOnTheScreen();
});

it('goes back once after a double tap during a slow write', async () => {
  const { faults } = await renderForm();
  typeText('Name', 'Agent A');
  faults.hang('save');

  await pressButton('Done');
  await pressButton('Done');
  faults.clear('save');
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it.each([
  ['Phone', 'tel', 'tel'],
  ['Email', 'email', 'email'],
])('gives %s its keyboard and autofill hint', async (label, inputMode, autoComplete) => {
  await renderForm();

  expect(screen.getByLabelText(label).props).toMatchObject({ inputMode, autoComplete });
});

describe('an invalid entry', () => {
  it('shows no error while it is being typed', async () => {
    await renderForm();

    typeText('Email', 'agent@');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows its error when the field loses focus', async () => {
    await renderForm();
    typeText('Email', 'agent@');

    fireEvent(screen.getByLabelText('Email'), 'blur');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like name@example.com.');
  });

  it('stays in the form when the user chooses to keep editing', async () => {
    await renderForm();
    typeText('Email', 'agent@');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('agent@');
  });

  it('is discarded without the valid entries', async () => {
    const services = await renderForm();
    typeText('Name', 'Agent A');
    typeText('Email', 'agent@');

    await pressButton('Back');
    await pressButton('Discard');
    await reopenFormAfterRestart(services);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Agent A');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
  });
});

it('keeps the typed text after a failed save', async () => {
  const { faults } = await renderForm();
  typeText('Name', 'Agent A');
  faults.fail('save');

  await pressButton('Back');
  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Agent A');
  expect(screen.queryByText('Your details are saved.')).toBeNull();
});
