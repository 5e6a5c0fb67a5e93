import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderApp, renderAppWithInput } from '../../../../test/renderApp';
import { dragSlider, enterValue, moveSlider, pressButton } from '../../../../test/userActions';
import { INPUT_RANGES } from '../../../domain';

function getFigure(name) {
  return screen.getByRole('button', { name });
}

describe('the summary', () => {
  it('allows 750,000 with 50,000 in cash when there is no other loan', async () => {
    await renderApp();

    expect(getFigure(/^Max loan · LTV limit/)).toHaveTextContent(/S\$750,000/);
    expect(getFigure(/^Min\. cash/)).toHaveTextContent(/S\$50,000/);
  });

  it('allows 450,000 with 250,000 in cash when there is one other loan', async () => {
    await renderApp();

    await dragSlider('Housing loans', INPUT_RANGES.housingLoansOutstanding, 1);

    expect(getFigure(/^Max loan · LTV limit/)).toHaveTextContent(/S\$450,000/);
    expect(getFigure(/^Min\. cash/)).toHaveTextContent(/S\$250,000/);
  });

  it('drops the LTV to 55% when the tenure slides to 35 years', async () => {
    await renderApp();
    await pressButton('Loan');

    await dragSlider('Tenure', INPUT_RANGES.tenureYears, 35);

    expect(screen.getByText('Using 550,000 · LTV 55%')).toBeOnTheScreen();
  });

  it('shows BSD of 24,600 and ABSD of 200,000 on a second property', async () => {
    await renderApp();

    await dragSlider('Properties owned', INPUT_RANGES.propertiesOwned, 1);

    expect(getFigure(/^BSD/)).toHaveTextContent('BSDS$24,600');
    expect(getFigure(/^ABSD/)).toHaveTextContent('ABSDS$200,000');
  });

  it('shows an instalment of 2,639 and a passing TDSR of 33.0% for 500,000 at 4%', async () => {
    await renderApp();
    await pressButton('Loan');

    await enterValue('Monthly income', '8000');
    await enterValue('Loan amount', '500000');
    await enterValue('Interest rate', '4');

    expect(getFigure(/^Monthly instalment/)).toHaveTextContent(/S\$2,639/);
    expect(getFigure(/^TDSR/)).toHaveTextContent('TDSR33.0%Pass');
  });

  it('tests TDSR at 4% and shows the instalment at an entered 2.5%', async () => {
    await renderAppWithInput({
      buyers: [{ monthlyIncome: 8_000 }],
      loan: { amount: 500_000, isAmountManual: true, ratePct: 4 },
    });
    await pressButton('Loan');

    await dragSlider('Interest rate', INPUT_RANGES.ratePct, 2.5);

    expect(getFigure(/^Monthly instalment/)).toHaveTextContent(/S\$2,243/);
    expect(getFigure(/^TDSR/)).toHaveTextContent('TDSR33.0%Pass');
  });

  it('says "Not affordable" and the amount needed with 10,000 in cash and no CPF', async () => {
    await renderApp();
    await pressButton('Funds');

    await enterValue('Cash on hand', '10000');
    await enterValue('CPF OA balance', '0');

    expect(screen.getByText('Not affordable')).toBeOnTheScreen();
    expect(screen.getByText('Need S$268,100 more')).toBeOnTheScreen();
  });

  it('states the shortfall without asking for it when added cash would go to the top-up', async () => {
    await renderAppWithInput({ funds: { cash: 50_000, cpfTopUp: 80_000 } });

    expect(getFigure('Not affordable, S$78,100 short')).toBeOnTheScreen();
  });

  it('shows the highest affordable price when the purchase is affordable', async () => {
    await renderApp();

    expect(getFigure('Affordable, Up to S$1,075,000')).toBeOnTheScreen();
  });

  it('says "Not eligible" for a foreigner buying a flat', async () => {
    await renderAppWithInput({ buyers: [{ residency: 'FOREIGNER' }], property: { type: 'HDB' } });

    expect(screen.getByText('Not eligible')).toBeOnTheScreen();
  });

  it('fails both ratios with a dash when a flat buyer has no income', async () => {
    await renderAppWithInput({ buyers: [{ monthlyIncome: 0 }], property: { type: 'HDB' } });

    expect(getFigure(/^TDSR/)).toHaveTextContent('TDSR—Fail');
    expect(getFigure(/^MSR/)).toHaveTextContent('MSR—Fail');
  });

  it('says that MSR does not apply to a private home', async () => {
    await renderApp();

    expect(getFigure(/^MSR/)).toHaveTextContent('MSRDoes not apply');
  });

  it('follows a slider before it is released', async () => {
    await renderApp();
    await pressButton('Property');

    moveSlider('Price', INPUT_RANGES.price, 800_000);

    expect(getFigure(/^Max loan/)).toHaveTextContent(/S\$600,000/);
  });

  it.each([
    [/^Max loan/, 'You can borrow the lowest of these limits.'],
    [/^Monthly instalment/, 'Repays S$750,000 over 25 years at 2.6% a year.'],
    [/^TDSR/, 'Total debt servicing ratio (TDSR)'],
    [/^MSR/, 'Mortgage servicing ratio (MSR)'],
    [/^BSD/, '3% of the next S$640,000'],
    [/^ABSD/, 'Citizen, first property'],
    [/^Min\. cash/, 'A bank needs 5% of the S$1,000,000 price paid in cash, not CPF.'],
    [/^Cash now/, 'Day 28 · cash only'],
  ])('opens an explanation from %s', async (name, expectedText) => {
    await renderApp();

    await pressButton(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the font size of the cash figures', () => {
  // The preset's window is 750 pt wide, at which every amount fits.
  const presetWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...presetWindow, width: 390 } }));
  afterAll(() => Dimensions.set({ window: presetWindow }));

  async function renderPrice() {
    await renderApp();
    await pressButton('Property');
  }

  it('stays reduced while a drag returns from a large price', async () => {
    await renderPrice();

    moveSlider('Price', INPUT_RANGES.price, 20_000_000, 1_000_000);

    expect(screen.getByText('S$24,600')).not.toHaveStyle({ fontSize: 15 });
  });

  it('is restored when that drag ends', async () => {
    await renderPrice();

    await dragSlider('Price', INPUT_RANGES.price, 20_000_000, 1_000_000);

    expect(screen.getByText('S$24,600')).toHaveStyle({ fontSize: 15 });
  });
});
