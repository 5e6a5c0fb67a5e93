import { act, screen } from '@testing-library/react-native';
import { buildPlanInput } from '../../../../test/buildPlanInput';
import { buildProfiles } from '../../../../test/buildProfile';
import { saveProfileAs } from '../../../../test/profileActions';
import { renderApp, renderAppWithInput } from '../../../../test/renderApp';
import { readStoredInput } from '../../../../test/storageDriver';
import {
  dragSlider,
  enterValue,
  getPill,
  openTab,
  pressButton,
  pressByRole,
} from '../../../../test/userActions';
import { BUILT_IN_RULE_SET, INPUT_RANGES } from '../../../domain';

describe('the input groups', () => {
  it('open on Buyers, with the other groups summarised in one line', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Buyers' })).toBeExpanded();
    expect(screen.getByText('Private resale · S$1,000,000')).toBeOnTheScreen();
  });

  it('count the inputs in use under a closed More', async () => {
    await renderAppWithInput({ buyers: [{ monthlyVariableIncome: 500, monthlyBonusAndRent: 200 }] });

    expect(screen.getByText('2 in use')).toBeOnTheScreen();
  });

  it('show housing instalments as soon as there is a housing loan', async () => {
    await renderApp();

    await dragSlider('Housing loans', INPUT_RANGES.housingLoansOutstanding, 1);

    expect(getPill('Housing instalments')).toBeOnTheScreen();
  });

  it('hide the CPF inputs when no buyer is a member', async () => {
    await renderApp();
    await pressButton('Funds');

    await pressByRole('radio', 'Foreigner');

    expect(screen.queryByText('CPF OA balance')).toBeNull();
  });

  it('disable the HDB loan on a private home, with the reason', async () => {
    await renderApp();

    await pressButton('Loan');

    expect(screen.getByRole('radio', { name: 'HDB loan' })).toBeDisabled();
    expect(screen.getByText('An HDB loan is only for an HDB flat')).toBeOnTheScreen();
  });

  it('store a valid input when a flat with an HDB loan becomes a private home', async () => {
    const services = await renderAppWithInput({ property: { type: 'HDB' }, loan: { source: 'HDB' } });
    await pressButton('Property');

    await pressByRole('radio', 'Private');

    expect(readStoredInput(services).loan.source).toBe('BANK');
  });

  it('say that the tenure is cut, and why', async () => {
    await renderAppWithInput({ buyers: [{ age: 55 }], property: { type: 'HDB' }, loan: { source: 'HDB' } });

    await pressButton('Loan');

    expect(screen.getByText('Cut to 10 years: it must end by age 65')).toBeOnTheScreen();
  });

  it('return a set valuation to the price with one tap', async () => {
    await renderAppWithInput({ property: { valuation: 950_000 } });
    await pressButton('Property');

    await pressButton('Let the valuation follow the price');

    expect(getPill('Valuation')).toHaveTextContent('S$1,000,000');
  });

  it('choose the stage at which sale money arrives', async () => {
    const services = await renderAppWithInput({ funds: { saleProceeds: 100_000 } });
    await pressButton('Funds');
    await pressButton('Sale money arrives by, Completion');

    await pressByRole('radio', /Stamp duty/);

    expect(readStoredInput(services).funds.saleStageId).toBe('STAMP_DUTY');
  });

  it('end with the rule date', async () => {
    await renderApp();

    expect(screen.getByText('Rules from 1 Jan 2027')).toBeOnTheScreen();
  });

  it('say when the rules are edited', async () => {
    await renderApp({ ruleSet: { ...BUILT_IN_RULE_SET, tdsrCap: 0.6 } });

    expect(screen.getByText('These figures use rules edited in Settings.')).toBeOnTheScreen();
  });
});

describe('the buyers', () => {
  it('gain a selected buyer with no income', async () => {
    await renderApp();

    await pressButton('Add a buyer');

    expect(screen.getByRole('tab', { name: 'Buyer 2' })).toBeSelected();
    expect(getPill('Monthly income')).toHaveTextContent('S$0');
  });

  it('are edited one at a time', async () => {
    const services = await renderAppWithInput({ buyers: [{}, {}] });
    await pressByRole('tab', 'Buyer 2');

    await enterValue('Age', '28');

    expect(readStoredInput(services).buyers.map(({ age }) => age)).toEqual([35, 28]);
  });

  it('start from the first when another profile is opened', async () => {
    const input = buildPlanInput({ buyers: [{}, {}] });
    const profiles = buildProfiles(2, input);
    await renderApp({ profiles, draft: { profileId: profiles[0].id, input } });
    await pressByRole('tab', 'Buyer 2');
    await openTab('Profiles');

    await pressButton(/^Client 2, /);

    expect(screen.getByRole('tab', { name: 'Buyer 1' })).toBeSelected();
  });

  it('keep the selected buyer when the profile is first saved', async () => {
    await renderAppWithInput({ buyers: [{}, {}] });
    await pressByRole('tab', 'Buyer 2');

    await saveProfileAs('Client A');

    expect(screen.getByRole('tab', { name: 'Buyer 2' })).toBeSelected();
  });

  it('number at most four', async () => {
    await renderAppWithInput({ buyers: [{}, {}, {}, {}] });

    expect(screen.queryByRole('button', { name: 'Add a buyer' })).toBeNull();
  });

  it('lose the selected buyer after a confirmation', async () => {
    const services = await renderAppWithInput({ isMarriedCouple: true, buyers: [{ age: 30 }, { age: 40 }] });
    await pressButton('Remove buyer 1');

    await pressButton('Remove');

    expect(readStoredInput(services).buyers.map(({ age }) => age)).toEqual([40]);
  });

  it('are kept when the back button dismisses the confirmation', async () => {
    const { backButton } = await renderAppWithInput({ buyers: [{}, {}] });
    await pressButton('Remove buyer 1');

    await act(async () => backButton.press());

    expect(screen.getByRole('tab', { name: 'Buyer 2' })).toBeOnTheScreen();
  });
});
