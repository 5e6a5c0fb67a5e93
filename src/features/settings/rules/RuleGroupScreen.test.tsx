import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp, restartApp } from '../../../../test/renderApp';
import {
  enterValue,
  getPill,
  openKeypad,
  openTab,
  pressButton,
  pressByRole,
  typeKeys,
} from '../../../../test/userActions';
import { BUILT_IN_RULE_SET } from '../../../domain';

async function openGroup(title) {
  await openTab('Settings');
  await pressButton(new RegExp(`^${title}`));
}

async function renderGroup(title, ruleOverrides) {
  const services = await renderApp({ ruleSet: ruleOverrides && { ...BUILT_IN_RULE_SET, ...ruleOverrides } });
  await openGroup(title);
  return services;
}

async function returnToPlanner() {
  await pressButton('Back');
  await openTab('Planner');
}

function getFigure(name) {
  return screen.getByRole('button', { name });
}

describe('an edited value', () => {
  it('changes the Planner at once, which says that the rules are edited', async () => {
    await renderGroup('Bank loan limits');

    await enterValue('LTV with no other loan', '70');
    await returnToPlanner();

    expect(getFigure(/^Max loan/)).toHaveTextContent(/S\$700,000/);
    expect(screen.getByText('These figures use rules edited in Settings.')).toBeOnTheScreen();
  });

  it('is kept exactly after a restart', async () => {
    const services = await renderGroup('Income tests');
    await enterValue('TDSR cap', '57.35');

    await restartApp(services);
    await openGroup('Income tests');

    expect(getPill('TDSR cap')).toHaveTextContent('57.35%');
  });

  it('is saved when the screen closes with the keypad open', async () => {
    await renderGroup('Income tests');
    await openKeypad('TDSR cap');
    await typeKeys('60');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Income tests/ })).toHaveTextContent(/TDSR 60%/);
  });

  it('is marked with its built-in value', async () => {
    await renderGroup('Income tests', { tdsrCap: 0.6 });

    expect(screen.getByText('Built-in 55%')).toBeOnTheScreen();
  });

  it('is restored with one tap, and the other edits stay', async () => {
    await renderGroup('Income tests', { tdsrCap: 0.6, msrCap: 0.35 });

    await pressButton('Restore TDSR cap to 55%');

    expect(getPill('TDSR cap')).toHaveTextContent('55%');
    expect(getPill('MSR cap')).toHaveTextContent('35%');
  });

  it('is not undone by a second edit during a slow write', async () => {
    const { faults } = await renderGroup('Income tests');
    faults.hang('save');

    await enterValue('TDSR cap', '60');
    await enterValue('MSR cap', '35');
    faults.clear('save');
    await advanceTime();
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Income tests/ })).toHaveTextContent(/TDSR 60% · MSR 35%/);
  });

  it('can be a date', async () => {
    await renderGroup('Seller’s stamp duty');

    await pressButton(/^SSD change date, /);
    await pressByRole('radio', '2026');
    await pressByRole('radio', /^Mar/);
    await pressByRole('radio', /^15/);

    expect(getPill('SSD change date')).toHaveTextContent('15 Mar 2026');
  });
});

describe('an invalid edit', () => {
  it.each([
    [
      'Bank loan limits',
      'LTV with no other loan',
      '96',
      '75%',
      /LTV plus minimum cash can’t be more than 100%/,
    ],
    ['Bank loan limits', 'Min. cash with no other loan', '26', '5%', /LTV plus minimum cash/],
    ['Buyer’s stamp duty', 'BSD band 2 limit', '180000', 'S$360,000', /above the one before it/],
    ['Income tests', 'TDSR cap', '550', '55%', /550% wasn’t saved\. Enter a value from 1% to 100%\./],
    ['Tenure and age', 'Age plus tenure limit', '6', '65 years', /from 21 years to 120 years/],
  ])(
    'in %s, %s of %s, is refused with its reason',
    async (title, label, keys, expectedText, expectedReason) => {
      await renderGroup(title);

      await enterValue(label, keys);

      expect(screen.getByRole('alert')).toHaveTextContent(expectedReason);
      expect(getPill(label)).toHaveTextContent(expectedText);
    },
  );

  it('loses its message after a valid edit', async () => {
    await renderGroup('Income tests');
    await enterValue('TDSR cap', '550');

    await enterValue('TDSR cap', '50');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('includes restoring a limit that would put the bands out of order', async () => {
    const bsdBands = BUILT_IN_RULE_SET.bsdBands
      .with(0, { upTo: 50_000, ratePct: 1 })
      .with(1, { upTo: 100_000, ratePct: 2 });
    await renderGroup('Buyer’s stamp duty', { bsdBands });

    await pressButton('Restore BSD band 1 limit to S$180,000');

    expect(screen.getByRole('alert')).toHaveTextContent(/above the one before it/);
  });
});

describe('a failed save', () => {
  it('keeps the old value when the retry is cancelled', async () => {
    const { faults } = await renderGroup('Income tests');
    faults.fail('save');
    await enterValue('TDSR cap', '60');

    await pressButton('Cancel');

    expect(getPill('TDSR cap')).toHaveTextContent('55%');
  });

  it('saves the typed value on a retry', async () => {
    const { faults } = await renderGroup('Income tests');
    faults.fail('save');
    await enterValue('TDSR cap', '60');
    faults.clear('save');

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Restore TDSR cap to 55%' })).toBeOnTheScreen();
  });

  it('asks for a reset when the stored rules are unreadable', async () => {
    await renderGroup('Income tests', { tdsrCap: 7 });

    await enterValue('MSR cap', '35');

    expect(screen.getByLabelText('Couldn’t save this rule')).toHaveTextContent(
      /Reset the rules to built-in first/,
    );
  });
});

describe('a table', () => {
  it('adds a band below the open one, at its rate', async () => {
    await renderGroup('Buyer’s stamp duty');

    await pressButton('Add a band to BSD bands');

    expect(getPill('BSD band 6 limit')).toHaveTextContent('S$4,000,000');
    expect(getPill('BSD band 6 rate')).toHaveTextContent('6%');
  });

  it('charges the amount of a removed band at the next rate', async () => {
    await renderGroup('Buyer’s stamp duty');

    await pressButton('Remove BSD band 1');
    await returnToPlanner();

    // 2% of 360,000 and 3% of 640,000.
    expect(getFigure(/^BSD/)).toHaveTextContent(/S\$26,400/);
  });

  it('is restored whole after a band was removed', async () => {
    await renderGroup('CPF');
    await pressButton('Remove CPF age band 1');

    await pressButton(/^Restore CPF age bands/);

    expect(getPill('CPF age band 1 limit')).toHaveTextContent('35 years');
  });

  it('adds an ABSD rate for one residency', async () => {
    await renderGroup('Additional stamp duty');

    await pressButton('Add a rate to Foreigner ABSD rates');

    expect(getPill('Foreigner ABSD (second or later)')).toHaveTextContent('60%');
  });

  it('removes the last SSD year', async () => {
    await renderGroup('Seller’s stamp duty');

    await pressButton('Remove SSD (year 4)');

    expect(screen.queryByText('Year 4')).toBeNull();
  });

  it('offers no further row at the limit', async () => {
    await renderGroup('Seller’s stamp duty', { ssdRatesPct: Array(12).fill(1) });

    expect(screen.queryByRole('button', { name: 'Add a year to SSD rates' })).toBeNull();
  });
});

it('names the sources of a group and how firm each is', async () => {
  await renderGroup('Tenure and age');

  expect(screen.getByText(/^MAS \(mas\.gov\.sg\)/)).toBeOnTheScreen();
  expect(screen.getByText('Estimate')).toBeOnTheScreen();
});
