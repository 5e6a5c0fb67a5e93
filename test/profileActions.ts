import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';
import { enterValue, pressButton } from './userActions';

/** Longer than the transition of a dialog, which stays in the tree until that ends. */
const DIALOG_CLOSE_MS = 1_000;

/** The header's Save button, with or without its unsaved dot. */
export const SAVE_BUTTON = /^Save(, unsaved changes)?$/;

/** Presses a button of the topmost dialog, and waits for any dialog that this closes. */
export async function answerDialog(label: string) {
  await pressButton(label);
  await advanceTime(DIALOG_CLOSE_MS);
}

export function typeProfileName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Profile name'), name);
}

export async function saveProfileAs(name: string) {
  await pressButton('Save As');
  typeProfileName(name);
  await answerDialog('Save');
}

/** Opens the Planner's Property group if it is closed. */
export async function enterPrice(keys: string) {
  if (screen.queryByRole('button', { name: 'Property', expanded: false })) await pressButton('Property');
  await enterValue('Price', keys);
}

/** A row is named "`name`, details". */
export function getProfileRow(name: string) {
  return screen.getByRole('button', { name: new RegExp(`^${name}, .*updated`) });
}

export function listProfileRowNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /, updated / })
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}
