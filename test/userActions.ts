import NativeSlider from '@react-native-community/slider';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { NumericRange } from '../src/domain';
import { getStops } from '../src/ui/slider/scale';
import { advanceTime } from './renderApp';

type Name = string | RegExp;

export async function pressByRole(role: 'button' | 'radio' | 'switch' | 'tab', name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: Name) {
  return pressByRole('button', name);
}

/** React Navigation gives a bottom tab the role `button` on iOS, where `tab` has no trait. */
export function openTab(name: 'Planner' | 'Schedule' | 'Profiles' | 'Settings') {
  return pressByRole(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

/** A value pill is named "`label`, value". */
export function getPill(label: string) {
  return screen.getByRole('button', { name: new RegExp(`^${label.replace(/[()+.]/g, '\\$&')}, `) });
}

export async function openKeypad(label: string) {
  fireEvent.press(getPill(label));
  await advanceTime();
}

export async function typeKeys(keys: string) {
  const keypad = within(screen.getByLabelText(/^Keypad for /));
  for (const key of keys)
    fireEvent.press(keypad.getByRole('button', { name: key === '.' ? 'Decimal point' : key }));
  await advanceTime();
}

export async function enterValue(label: string, keys: string) {
  await openKeypad(label);
  await typeKeys(keys);
  await pressButton('Done');
}

export function getNativeSlider(label: string) {
  return screen.getByRole('adjustable', { name: label }).findByType(NativeSlider);
}

/** Starts a drag and moves through `values`, each a stop of `range`. The finger stays down. */
export function moveSlider(label: string, range: NumericRange, ...values: number[]) {
  const slider = getNativeSlider(label);
  fireEvent(slider, 'slidingStart', slider.props.value);
  for (const value of values) {
    const stopIndex = getStops(range).indexOf(value);
    if (stopIndex < 0) throw new Error(`value ${value} is not a stop of the "${label}" slider`);
    fireEvent(slider, 'valueChange', stopIndex);
  }
}

export async function releaseSlider(label: string) {
  fireEvent(getNativeSlider(label), 'slidingComplete');
  await advanceTime();
}

export async function dragSlider(label: string, range: NumericRange, ...values: number[]) {
  moveSlider(label, range, ...values);
  await releaseSlider(label);
}

/** Picks a date, written as "1 Mar 2015", whose year is on the picker's first page. */
export async function pickDate(label: string, dateText: string) {
  const [, monthName = '', year = ''] = dateText.split(' ');
  fireEvent.press(getPill(label));
  await advanceTime();
  for (const name of [year, monthName, dateText]) await pressByRole('radio', name);
}
