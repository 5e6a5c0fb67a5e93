import { fireEvent, screen } from '@testing-library/react-native';
import { buildPlanInput } from '../../../test/buildPlanInput';
import { buildProfile, buildProfiles } from '../../../test/buildProfile';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { openTab, pressButton, pressByRole } from '../../../test/userActions';

const CLIENT_A = buildProfile({ name: 'Client A' });
const CLIENT_B = buildProfile({ name: 'Client B', ...buildPlanInput({ buyers: [{ age: 41 }] }) });

async function renderCompare(storedData) {
  await renderApp(storedData);
  await openTab('Profiles');
  await pressButton('Compare');
}

async function toggleProfiles(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('checkbox', { name: new RegExp(`^${name}, `) }));
    await advanceTime();
  }
}

/** Compares Client A, as saved, with its draft at `overrides`. */
function renderDraftComparison(overrides) {
  return renderCompare({
    profiles: [CLIENT_A],
    draft: { profileId: CLIENT_A.id, input: buildPlanInput(overrides) },
  });
}

describe('the comparison', () => {
  it('shows every figure of a saved profile beside its unsaved draft', async () => {
    await renderDraftComparison({ buyers: [{ age: 41 }] });

    const expectedRows = [
      ['Short by', '0', '178,100'],
      ['Price', '1,000,000', '1,000,000'],
      ['Stamp duties (BSD and ABSD)', '24,600', '24,600'],
      ['Loan amount', '750,000', '550,000'],
      ['Monthly instalment', '3,403', '2,495'],
      ['Total interest', '270,756', '198,555'],
      ['Cash now', '74,600', '124,600'],
      ['Total cash needed', '128,100', '328,100'],
      ['Total CPF, with any grants', '150,000', '150,000'],
      ['Cash left', '21,900', '0'],
      ['CPF left', '0', '0'],
    ];
    for (const [label, saved, draft] of expectedRows) {
      expect(
        screen.getByLabelText(`${label}: Client A, S$${saved}; Client A (unsaved), S$${draft}`),
      ).toBeOnTheScreen();
    }
  });

  it('shows the status of each column', async () => {
    await renderCompare({ profiles: [CLIENT_A, CLIENT_B] });

    expect(screen.getByLabelText('Client A, Affordable')).toBeOnTheScreen();
    expect(screen.getByLabelText('Client B, Not affordable')).toBeOnTheScreen();
  });

  it('tells a saved profile from its unsaved draft', async () => {
    await renderDraftComparison({ buyers: [{ age: 41 }] });

    expect(screen.getByLabelText('Client A, Affordable')).toHaveTextContent(/Saved/);
    expect(screen.getByLabelText('Client A (unsaved), Not affordable')).toHaveTextContent(/Unsaved/);
  });

  it('shows how far a figure is from the first column', async () => {
    await renderDraftComparison({ property: { price: 900_000 } });

    expect(screen.getByLabelText(/^Stamp duties/)).toHaveTextContent(/−3,000$/);
  });

  it('counts the inputs that differ', async () => {
    await renderDraftComparison({ loan: { tenureYears: 30, ratePct: 3 } });

    expect(screen.getByRole('tab', { name: 'Inputs · 2 differ' })).toBeOnTheScreen();
  });

  it('shows an input that differs in every column', async () => {
    await renderDraftComparison({ loan: { tenureYears: 30 } });

    await pressByRole('tab', /^Inputs/);

    expect(
      screen.getByLabelText('Tenure: Client A, 25 years; Client A (unsaved), 30 years'),
    ).toBeOnTheScreen();
  });

  it('shows a shared input once', async () => {
    await renderDraftComparison({ loan: { tenureYears: 30 } });

    await pressByRole('tab', /^Inputs/);

    expect(screen.getAllByText('2.6%')).toHaveLength(1);
  });

  it('ends with the rule date', async () => {
    await renderCompare({ profiles: [CLIENT_A, CLIENT_B] });

    expect(screen.getByText('Rules from 1 Jan 2027')).toBeOnTheScreen();
  });
});

describe('choosing profiles', () => {
  it('compares three in the order in which they were chosen', async () => {
    await renderCompare({ profiles: buildProfiles(4) });
    await toggleProfiles('Client 3', 'Client 1', 'Client 4');

    await pressButton('Compare 3 profiles');

    expect(screen.getByLabelText(/^Price: Client 3, .*; Client 1, .*; Client 4, /)).toBeOnTheScreen();
  });

  it('needs at least two', async () => {
    await renderCompare({ profiles: buildProfiles(3) });

    await toggleProfiles('Client 1');

    expect(screen.getByRole('button', { name: 'Choose one more' })).toBeDisabled();
  });

  it('refuses a fourth and says why', async () => {
    await renderCompare({ profiles: buildProfiles(4) });

    await toggleProfiles('Client 1', 'Client 2', 'Client 3', 'Client 4');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
    expect(screen.getByText('Three is the most that fit. Remove one first.')).toBeOnTheScreen();
  });

  it('starts with the unsaved draft selected', async () => {
    await renderCompare({
      profiles: buildProfiles(2),
      draft: { input: buildPlanInput({ funds: { cash: 1 } }) },
    });

    expect(screen.getByRole('checkbox', { name: /^New profile \(unsaved\), / })).toBeChecked();
  });

  it('keeps the selection when the user comes back to change it', async () => {
    await renderCompare({ profiles: buildProfiles(3) });
    await toggleProfiles('Client 1', 'Client 2');
    await pressButton('Compare 2 profiles');

    await pressButton('Change profiles');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('removes a selected profile that the search hides', async () => {
    await renderCompare({ profiles: buildProfiles(3) });
    await toggleProfiles('Client 1', 'Client 2');
    fireEvent.changeText(screen.getByRole('searchbox'), '3');

    await pressButton('Remove Client 1');

    expect(screen.getByRole('button', { name: 'Choose one more' })).toBeOnTheScreen();
  });

  it('mounts only the first rows of 2,000 profiles', async () => {
    await renderCompare({ profiles: buildProfiles(2_000) });

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
  });

  it('finds the last of 2,000 profiles by name', async () => {
    await renderCompare({ profiles: buildProfiles(2_000) });

    fireEvent.changeText(screen.getByRole('searchbox'), '2000');

    expect(screen.getByRole('checkbox', { name: /^Client 2000, / })).toBeOnTheScreen();
  });

  it('leads to the Planner when there are fewer than two', async () => {
    await renderCompare({ profiles: [CLIENT_A] });

    await pressButton('Go to Planner');

    expect(screen.getByRole('button', { name: /^Max loan/ })).toBeOnTheScreen();
  });
});
