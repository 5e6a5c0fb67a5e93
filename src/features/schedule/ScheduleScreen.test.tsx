import { fireEvent, screen, within } from '@testing-library/react-native';
import { PURCHASE_CASES } from '../../../test/cases/purchaseCases';
import { renderAppWithInput } from '../../../test/renderApp';
import { dragSlider, moveSlider, openTab, pressButton, pressByRole } from '../../../test/userActions';
import { INPUT_RANGES } from '../../domain';
import { formatMoney, formatNumber } from '../../format/number';
import { COLORS } from '../../ui/tokens';

const NO_LOAN = { loan: { isAmountManual: true, amount: 0 }, funds: { cash: 1_100_000 } };
const CASE_LIST = Object.values(PURCHASE_CASES);

async function openSchedule(overrides, tab = 'Payments') {
  await renderAppWithInput(overrides);
  await openTab('Schedule');
  await pressByRole('tab', tab);
}

function getGroup(name) {
  return screen.getByRole('group', { name });
}

function getChart() {
  return screen.getByRole('adjustable', { name: 'Principal and interest by year' });
}

function stepChart(actionName) {
  fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName } });
}

function listExpectedSources({ fromCash, fromCpf, fromLoan, shortfall }) {
  return Object.entries({ Cash: fromCash, CPF: fromCpf, Loan: fromLoan, Short: shortfall })
    .filter(([, amount]) => amount > 0)
    .map(([label, amount]) => `${label} ${formatNumber(amount)}`);
}

describe('the payments', () => {
  it('mark the option stage red with its shortfall when 10,000 of cash meets a 1,000,000 price', async () => {
    await openSchedule({ funds: { cash: 10_000, cpfOA: 0 } });

    const optionStage = getGroup('Option fee');

    expect(within(optionStage).getByText('Short by S$40,000.')).toHaveStyle({ color: COLORS.light.danger });
    expect(screen.getByText('Not affordable')).toBeOnTheScreen();
  });

  it.each(CASE_LIST)(
    'show the amount and sources of each stage of $name',
    async ({ overrides, expected }) => {
      await openSchedule(overrides);

      const cards = screen.getAllByRole('group', { name: /^(Day|About month) \d/ });

      const expectedStages = Object.values(expected.stages);
      expect(cards).toHaveLength(expectedStages.length);
      expectedStages.forEach((stage, index) => {
        const card = within(cards[index]);
        expect(card.getByText(formatMoney(stage.amount))).toBeOnTheScreen();
        for (const source of listExpectedSources(stage)) expect(card.getByText(source)).toBeOnTheScreen();
      });
    },
  );

  it('list what a stage is made of', async () => {
    await openSchedule({});

    expect(getGroup('Completion')).toHaveTextContent(
      /Balance of price900,000Legal fees3,000Mortgage duty500/,
    );
  });

  it('total the cash, CPF and loan', async () => {
    await openSchedule({});

    expect(getGroup('Total')).toHaveTextContent(/S\$1,028,100.*Cash 128,100CPF 150,000Loan 750,000/);
  });

  it('end with the monthly instalments', async () => {
    await openSchedule(PURCHASE_CASES.shortOfDuty.overrides);

    expect(getGroup('Monthly instalments')).toHaveTextContent(
      /S\$4,764From month 4 · 300 paymentsCash 1,544CPF 3,220/,
    );
  });

  it('have no instalments with no loan', async () => {
    await openSchedule(NO_LOAN);

    expect(screen.queryByText('Monthly instalments')).toBeNull();
  });

  it('give the day on which the money runs out', async () => {
    await openSchedule(PURCHASE_CASES.lateProceeds.overrides);

    expect(
      screen.getByText('You run out on day 56. You need S$261,050 more in cash. That covers 2 payments.'),
    ).toBeOnTheScreen();
  });

  it('say that short stamp duty is due in cash', async () => {
    await openSchedule(PURCHASE_CASES.shortOfDuty.overrides);

    expect(getGroup('Stamp duty')).toHaveTextContent(/Short by S\$30,600\. This is due in cash\./);
  });

  it('say when late sale money arrives', async () => {
    await openSchedule(PURCHASE_CASES.lateProceeds.overrides);

    expect(getGroup('Downpayment')).toHaveTextContent(
      /S\$481,740 from your sale arrives only around month 36/,
    );
  });

  it('call construction dates estimates', async () => {
    await openSchedule(PURCHASE_CASES.newLaunch.overrides);

    expect(screen.getByText(/Dates that follow construction are estimates/)).toBeOnTheScreen();
  });

  it('say why a purchase is not eligible', async () => {
    await openSchedule({ buyers: [{ age: 30 }], property: { type: 'HDB', price: 500_000 } });

    expect(screen.getByText(/You can’t make this purchase\. .* must be 35 or older/)).toBeOnTheScreen();
  });
});

describe('the funds flow', () => {
  it.each(CASE_LIST)('shows the balances after each stage of $name', async ({ overrides, expected }) => {
    await openSchedule(overrides, 'Funds');

    const rows = screen.getAllByLabelText(/^Balance,/);

    expect(rows.map((row) => row.props['aria-label'])).toEqual(
      Object.values(expected.stages).map(
        ({ cashBalance, cpfBalance }) =>
          `Balance, Cash ${formatNumber(cashBalance)}, CPF ${formatNumber(cpfBalance)}`,
      ),
    );
  });

  it('gives a short stage a red row of extra cash', async () => {
    await openSchedule(PURCHASE_CASES.shortOfDuty.overrides, 'Funds');

    const row = getGroup('Extra cash needed, Cash +30,600');

    expect(within(row).getByText('+30,600')).toHaveStyle({ color: COLORS.light.danger });
  });

  it('shows the part of the refund that goes to the Retirement Account', async () => {
    await openSchedule(PURCHASE_CASES.rightSizer.overrides, 'Funds');

    expect(getGroup('To Retirement Account, CPF −100,000')).toBeOnTheScreen();
  });
});

describe('the instalments', () => {
  it.each(CASE_LIST)('show the total interest of $name', async ({ overrides, expected }) => {
    await openSchedule(overrides, 'Instalments');

    expect(getGroup('Total interest')).toHaveTextContent(
      `Total interest${formatMoney(expected.totalInterest)}`,
    );
  });

  it('split the monthly payment between cash and CPF', async () => {
    await openSchedule(PURCHASE_CASES.hdbResale.overrides, 'Instalments');

    expect(getGroup('Every month for 25 years at 2.6%')).toHaveTextContent(/S\$1,973Cash 363CPF 1,610/);
  });

  it('show the instalment if rates rise by 1 and 2 points', async () => {
    await openSchedule({ loan: { isAmountManual: true, amount: 500_000, ratePct: 3 } }, 'Instalments');

    expect(getGroup('4%, Up 1 point, Instalment 2,639, Extra +268')).toBeOnTheScreen();
    expect(getGroup('5%, Up 2 points, Instalment 2,923, Extra +552')).toBeOnTheScreen();
  });

  it('show the extra instalment as the difference of the rounded instalments', async () => {
    await openSchedule(PURCHASE_CASES.hdbResale.overrides, 'Instalments');

    expect(getGroup('2.6%, Your rate, Instalment 1,973')).toBeOnTheScreen();
    expect(getGroup('4.6%, Up 2 points, Instalment 2,443, Extra +470')).toBeOnTheScreen();
  });

  it('open a year into its 12 months', async () => {
    await openSchedule(PURCHASE_CASES.hdbResale.overrides, 'Instalments');

    await pressButton('Year 1, Principal 12,520, Interest 11,162, Balance 422,480');

    expect(screen.getAllByLabelText(/^Month \d+,/)).toHaveLength(12);
    expect(screen.getByLabelText(/^Month 12, .*Balance 422,480$/)).toBeOnTheScreen();
  });

  it('let a screen reader step through the years of the chart', async () => {
    await openSchedule(PURCHASE_CASES.hdbResale.overrides, 'Instalments');

    stepChart('increment');

    expect(getChart()).toHaveAccessibilityValue({
      text: 'Year 2: principal S$12,849, interest S$10,832, S$409,630 owed',
    });
  });

  it('show the instalment after each drawdown of a new launch', async () => {
    await openSchedule(PURCHASE_CASES.newLaunch.overrides, 'Instalments');

    expect(screen.getAllByLabelText(/Paid out/)).toHaveLength(8);
    expect(getGroup('Foundation, About month 7, Paid out 90,000, Instalment 408')).toBeOnTheScreen();
  });

  it('have no interest at a rate of 0%', async () => {
    await openSchedule({ loan: { ratePct: 0 } }, 'Instalments');

    expect(
      screen.getByRole('button', { name: 'Year 25, Principal 30,000, Interest 0, Balance 0' }),
    ).toBeOnTheScreen();
  });

  it('say that there is no loan', async () => {
    await openSchedule(NO_LOAN, 'Instalments');

    expect(screen.getByText('No loan, no instalments')).toBeOnTheScreen();
  });
});

describe('the Schedule behind the Planner', () => {
  async function returnToPlanner() {
    await openSchedule({});
    await openTab('Planner');
    await pressButton('Property');
  }

  it('does not render while a slider is dragged', async () => {
    await returnToPlanner();

    moveSlider('Price', INPUT_RANGES.price, 900_000);

    expect(screen.getByText('S$1,028,100', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('is current when its tab opens again', async () => {
    await returnToPlanner();
    await dragSlider('Price', INPUT_RANGES.price, 900_000);

    await openTab('Schedule');

    expect(getGroup('Option fee')).toHaveTextContent(/S\$45,000/);
  });
});
