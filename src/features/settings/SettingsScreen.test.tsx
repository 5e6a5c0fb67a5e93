import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton, pressByRole } from '../../../test/userActions';
import { DISCLAIMER } from '../../components/disclaimer';
import { BUILT_IN_RULE_SET } from '../../domain';

const EDITED_RULE_SET = { ...BUILT_IN_RULE_SET, tdsrCap: 0.6, stressRateFloorPct: 4.5 };
const OUT_OF_RANGE_RULE_SET = { ...BUILT_IN_RULE_SET, tdsrCap: 7 };

async function openSettings(storedData) {
  const services = await renderApp(storedData);
  await openTab('Settings');
  return services;
}

async function resetRules() {
  await pressButton('Reset to built-in');
  await pressButton('Reset');
}

describe('the rule status', () => {
  it('shows the date of the built-in rules, with nothing to reset', async () => {
    await openSettings();

    expect(screen.getByText('Built-in')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Effective date, 1 Jan 2027' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reset to built-in' })).toBeDisabled();
  });

  it('counts the edited values of each group', async () => {
    await openSettings({ ruleSet: EDITED_RULE_SET });

    expect(
      within(screen.getByRole('button', { name: /^Income tests/ })).getByLabelText('2 edited'),
    ).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^\d+ edited$/)).toHaveLength(1);
  });

  it('lists each change beside its built-in value', async () => {
    await openSettings({ ruleSet: EDITED_RULE_SET });

    await pressButton('2 changes');

    expect(screen.getByLabelText('Edited rules')).toHaveTextContent(/TDSR capBuilt-in55%Yours60%/);
  });

  it('gives the Planner a new effective date', async () => {
    await openSettings();

    await pressButton(/^Effective date, /);
    await pressByRole('radio', '2027');
    await pressByRole('radio', /^Mar/);
    await pressByRole('radio', /^15/);
    await openTab('Planner');

    expect(screen.getByText('Rules from 15 Mar 2027 · edited')).toBeOnTheScreen();
  });
});

describe('Reset to built-in', () => {
  it('deletes every edit once confirmed', async () => {
    await openSettings({ ruleSet: EDITED_RULE_SET });

    await resetRules();

    expect(screen.getByRole('button', { name: /^Income tests/ })).toHaveTextContent(/TDSR 55% · MSR 30%$/);
  });

  it('keeps the edits when cancelled', async () => {
    await openSettings({ ruleSet: EDITED_RULE_SET });

    await pressButton('Reset to built-in');
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: '2 changes' })).toBeOnTheScreen();
  });

  it('reports a failed write instead of success', async () => {
    const { faults } = await openSettings({ ruleSet: EDITED_RULE_SET });
    faults.fail('save');

    await resetRules();

    expect(screen.getByRole('heading', { name: 'Couldn’t reset the rules' })).toBeOnTheScreen();
    expect(screen.queryByText('The built-in rules are back.')).toBeNull();
  });
});

describe('edits that are based on older built-in rules', () => {
  const storedData = { ruleSet: EDITED_RULE_SET, rulesBasedOn: '2026-01-01' };

  it('stay in use, with a notice', async () => {
    await openSettings(storedData);

    expect(
      screen.getByText(/^Newer built-in rules are available\. They apply from 1 Jan 2027/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Income tests/ })).toHaveTextContent(/TDSR 60%/);
  });

  it('are replaced by the newer rules on request', async () => {
    await openSettings(storedData);

    await pressButton('Use the newer rules');
    await pressButton('Reset');

    expect(screen.getByText('Built-in')).toBeOnTheScreen();
  });
});

describe('unreadable stored rules', () => {
  it('are reported with their cause', async () => {
    await openSettings({ ruleSet: OUT_OF_RANGE_RULE_SET });

    expect(screen.getByText(/One of their values isn’t allowed/)).toBeOnTheScreen();
  });

  it('are deleted by a reset', async () => {
    await openSettings({ ruleSet: OUT_OF_RANGE_RULE_SET });

    await resetRules();

    expect(screen.queryByText(/can’t be read/)).toBeNull();
  });
});

it('shows the currency', async () => {
  await openSettings();

  expect(screen.getByText(/^Singapore dollars/)).toBeOnTheScreen();
});

it.each([
  ['version', 'Version 1.0.0'],
  [
    'scope of the device backup',
    Platform.OS === 'ios' ? /includes your profiles/ : /leaves out your profiles/,
  ],
  ['disclaimer', DISCLAIMER],
  ['omissions', /^Bridging loans/],
])('states the %s in About', async (_, expectedText) => {
  await openSettings();

  await pressButton(/^About/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
