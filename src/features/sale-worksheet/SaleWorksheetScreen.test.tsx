import { screen } from '@testing-library/react-native';
import { buildPlanInput } from '../../../test/buildPlanInput';
import { buildProfile } from '../../../test/buildProfile';
import { buildSaleWorksheet } from '../../../test/buildSaleWorksheet';
import { renderApp, restartApp } from '../../../test/renderApp';
import {
  enterValue,
  getPill,
  moveSlider,
  openKeypad,
  pickDate,
  pressButton,
  typeKeys,
} from '../../../test/userActions';
import { INPUT_RANGES } from '../../domain';

const APPLIED_FUNDS = { saleProceeds: 231_740, cpfRefundFromSale: 250_000 };
/** Leaves a deficit of 18,260 and a CPF refund of 100,000. */
const DEFICIT_WORKSHEET = buildSaleWorksheet({ outstandingLoan: 600_000 });

async function renderFunds(saleWorksheet = null, funds = {}) {
  const services = await renderApp({ draft: { input: buildPlanInput({ funds }), saleWorksheet } });
  await pressButton('Funds');
  return services;
}

function openWorksheet() {
  return pressButton(/^Sale worksheet, /);
}

async function renderWorksheet(saleWorksheet = null, funds = {}) {
  const services = await renderFunds(saleWorksheet, funds);
  await openWorksheet();
  return services;
}

async function renderDeductedDeficit() {
  await renderWorksheet(DEFICIT_WORKSHEET);
  await pressButton('Take S$18,260 from cash');
}

describe('the sale worksheet', () => {
  it('fills in the sale proceeds and the CPF refund', async () => {
    await renderWorksheet();
    await pickDate('Purchase date', '1 Mar 2015');
    await enterValue('Sale price', '700000');
    await enterValue('Outstanding loan', '200000');
    await enterValue('CPF used with interest', '250000');

    await pressButton('Use in Planner');

    expect(getPill('Sale proceeds')).toHaveTextContent('S$231,740');
    expect(getPill('CPF refund')).toHaveTextContent('S$250,000');
  });

  it('updates the result during a drag', async () => {
    await renderWorksheet(buildSaleWorksheet());

    moveSlider('Outstanding loan', INPUT_RANGES.loanAmount, 100_000);

    expect(screen.getByLabelText('Net cash, S$331,740')).toBeOnTheScreen();
  });

  it('starts with today as the sale date', async () => {
    await renderWorksheet();

    expect(getPill('Sale date')).toHaveTextContent('10 Jan 2027');
  });

  it('cannot be used without a purchase date', async () => {
    await renderWorksheet();

    expect(screen.getByRole('button', { name: 'Use in Planner' })).toBeDisabled();
  });

  it('charges seller’s stamp duty on a recent purchase', async () => {
    await renderWorksheet(buildSaleWorksheet());

    await pickDate('Purchase date', '4 Jul 2025');

    expect(screen.getByText('12% seller’s stamp duty: sold in year 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Net cash, S$147,740')).toBeOnTheScreen();
  });

  it('offers no sale date before the purchase date', async () => {
    await renderWorksheet(buildSaleWorksheet());

    await pressButton(/^Sale date, /);

    expect(screen.queryByRole('radio', { name: '2014', disabled: false })).toBeNull();
  });

  it('keeps its entries after going back', async () => {
    await renderWorksheet();
    await enterValue('Sale price', '812345');

    await pressButton('Back');
    await openWorksheet();

    expect(getPill('Sale price')).toHaveTextContent('S$812,345');
  });

  it('keeps its entries after a restart', async () => {
    const services = await renderWorksheet();
    await enterValue('Sale price', '812345');

    await restartApp(services);
    await pressButton('Funds');
    await openWorksheet();

    expect(getPill('Sale price')).toHaveTextContent('S$812,345');
  });

  it('saves its entries with the profile', async () => {
    const profile = buildProfile();
    const { persistence } = await renderApp({
      profiles: [profile],
      draft: { profileId: profile.id, input: buildPlanInput() },
    });
    await pressButton('Funds');
    await openWorksheet();
    await enterValue('Sale price', '812345');
    await pressButton('Back');

    await pressButton(/^Save, /);

    const [{ profiles }] = persistence.contents.get('profiles');
    expect(JSON.parse(profiles[profile.id].saleWorksheet).salePrice).toBe(812_345);
  });

  it('restores the old value after an empty entry', async () => {
    await renderWorksheet(buildSaleWorksheet());
    await openKeypad('Outstanding loan');
    await typeKeys('5');

    await pressButton('Delete digit');
    await pressButton('Done');

    expect(getPill('Outstanding loan')).toHaveTextContent('S$200,000');
  });

  it('empties the inputs that it filled when it is cleared', async () => {
    await renderWorksheet(buildSaleWorksheet(), APPLIED_FUNDS);

    await pressButton('Clear worksheet');
    await pressButton('Clear');
    await pressButton('Back');

    expect(getPill('Sale proceeds')).toHaveTextContent('S$0');
  });
});

describe('a deficit', () => {
  it('is taken from cash on request', async () => {
    await renderDeductedDeficit();

    expect(getPill('Cash on hand')).toHaveTextContent('S$131,740');
    expect(screen.getByText('Cash on hand is after its S$18,260 deficit')).toBeOnTheScreen();
  });

  it('is not taken again on a second visit', async () => {
    await renderDeductedDeficit();

    await openWorksheet();
    await pressButton('Done');

    expect(getPill('Cash on hand')).toHaveTextContent('S$131,740');
  });

  it('takes only the difference after it grows', async () => {
    await renderDeductedDeficit();
    await openWorksheet();
    await enterValue('Legal fees', '4000');

    await pressButton('Take S$1,000 more from cash');

    expect(getPill('Cash on hand')).toHaveTextContent('S$130,740');
  });

  it('says how far it exceeds the cash', async () => {
    await renderWorksheet(DEFICIT_WORKSHEET, { cash: 10_000 });

    expect(screen.getByText(/^The deficit is S\$8,260 more than your cash/)).toBeOnTheScreen();
  });

  it('is flagged in Funds while it exceeds the cash', async () => {
    await renderFunds(DEFICIT_WORKSHEET, { cash: 10_000 });

    expect(screen.getByText(/^Its S\$18,260 deficit is more than your cash/)).toBeOnTheScreen();
  });

  it('is flagged in Funds until it is taken from cash', async () => {
    await renderFunds(DEFICIT_WORKSHEET, { cpfRefundFromSale: 100_000 });

    expect(screen.getByText('S$18,260 of deficit is not yet taken from your cash')).toBeOnTheScreen();
  });
});

describe('the worksheet’s link in Funds', () => {
  it('says that the inputs match the result', async () => {
    await renderFunds(buildSaleWorksheet(), APPLIED_FUNDS);

    expect(screen.getByText('Matches the figures above')).toBeOnTheScreen();
  });

  it('says that an edited input no longer matches', async () => {
    await renderFunds(buildSaleWorksheet(), APPLIED_FUNDS);

    await enterValue('Sale proceeds', '200000');

    expect(screen.getByText('Doesn’t match the figures above')).toBeOnTheScreen();
  });

  it('stays an invitation after a visit with no edit', async () => {
    await renderWorksheet();

    await pressButton('Back');

    expect(screen.getByText('Selling a home? See what it frees up')).toBeOnTheScreen();
  });
});
