import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp, renderAppWithInput } from '../../../test/renderApp';
import {
  dragSlider,
  enterValue,
  getNativeSlider,
  getPill,
  moveSlider,
  openKeypad,
  pressButton,
  releaseSlider,
  typeKeys,
} from '../../../test/userActions';
import { INPUT_RANGES } from '../../domain';
import { getStops } from '../../ui/slider/scale';
import { SliderField } from '../../ui/slider/SliderField';
import { NumberRow } from './inputs/NumberRow';
import { SummaryCard } from './summary/SummaryCard';

const MANUAL_LOAN = { loan: { amount: 600_000, isAmountManual: true } };

function getMarker(label) {
  return screen.UNSAFE_getAllByType(SliderField).find(({ props }) => props.label === label).props.marker;
}

function countCapToasts({ haptics }) {
  return haptics.calls.filter((call) => call === 'warning').length;
}

function getOwnerName(element) {
  if (!element) return 'outside the summary and the rows';
  if (element.type === SummaryCard) return 'summary';
  return element.type === NumberRow ? element.props.field.label : getOwnerName(element.parent);
}

/** React gives an element a new props object only when its parent renders it again. */
function listRenderedParts(action) {
  const previousProps = new Set(screen.UNSAFE_root.findAll(() => true).map(({ props }) => props));
  action();
  return new Set(screen.UNSAFE_root.findAll(({ props }) => !previousProps.has(props)).map(getOwnerName));
}

describe('a slider', () => {
  it('gives a rate of exactly 2.6', async () => {
    const { persistence } = await renderAppWithInput({ loan: { ratePct: 1 } });
    await pressButton('Loan');

    await dragSlider('Interest rate', INPUT_RANGES.ratePct, 2.6);

    expect(persistence.contents.get('draft')[0].draft.current.content).toContain('"ratePct":2.6}');
  });

  it('keeps a typed rate of 1.68 when the thumb is touched and not moved', async () => {
    await renderApp();
    await pressButton('Loan');
    await enterValue('Interest rate', '1.68');

    await dragSlider('Interest rate', INPUT_RANGES.ratePct, 1.7);

    expect(getPill('Interest rate')).toHaveTextContent('1.68%');
  });

  it.each([
    ['increment', '1.7%'],
    ['decrement', '1.65%'],
  ])('moves from 1.68 to the next stop on a screen reader’s %s', async (actionName, expectedText) => {
    await renderAppWithInput({ loan: { ratePct: 1.68 } });
    await pressButton('Loan');

    fireEvent(screen.getByRole('adjustable', { name: 'Interest rate' }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(getPill('Interest rate')).toHaveTextContent(expectedText);
  });

  it('writes nothing to storage during a drag', async () => {
    const { persistence } = await renderApp();

    moveSlider('Age', INPUT_RANGES.age, 36, 37);
    await advanceTime(5_000);

    expect(persistence.savedTableNames).toEqual([]);
  });

  it('keeps housing instalments when a drag passes through 0 loans', async () => {
    await renderAppWithInput({ buyers: [{ housingLoansOutstanding: 1, monthlyHousingDebt: 2_000 }] });

    await dragSlider('Housing loans', INPUT_RANGES.housingLoansOutstanding, 0, 1);

    expect(getPill('Housing instalments')).toHaveTextContent('S$2,000');
  });

  it('stores a change from a hardware key, which has no release event', async () => {
    const { persistence } = await renderApp();

    fireEvent(getNativeSlider('Age'), 'valueChange', getStops(INPUT_RANGES.age).indexOf(36));
    await advanceTime();

    expect(persistence.contents.get('draft')[0].draft.current.content).toContain('"age":36');
  });

  it('keeps a change from a hardware key when the keypad was open on another value', async () => {
    await renderApp();
    await openKeypad('Monthly income');
    await typeKeys('9000');

    fireEvent(getNativeSlider('Age'), 'valueChange', getStops(INPUT_RANGES.age).indexOf(36));
    await pressButton('Loan');
    await enterValue('Interest rate', '3');

    expect(getPill('Age')).toHaveTextContent('36');
  });

  it('keeps both edits when two fingers drag two sliders', async () => {
    await renderApp();
    moveSlider('Age', INPUT_RANGES.age, 40);
    moveSlider('Properties owned', INPUT_RANGES.propertiesOwned, 1);

    fireEvent(getNativeSlider('Age'), 'valueChange', getStops(INPUT_RANGES.age).indexOf(41));
    await releaseSlider('Properties owned');
    await releaseSlider('Age');

    expect(getPill('Age')).toHaveTextContent('41');
    expect(getPill('Properties owned')).toHaveTextContent('1');
  });

  it('gives a screen reader the new value on release', async () => {
    await renderApp();

    await dragSlider('Age', INPUT_RANGES.age, 40);

    expect(screen.getByRole('adjustable', { name: 'Age' })).toHaveAccessibilityValue({ text: '40' });
  });

  it('re-renders only the summary and the rows whose values change', async () => {
    await renderAppWithInput({ funds: { cash: 200_000 } });
    for (const title of ['Property', 'Loan', 'Funds', 'Costs']) await pressButton(title);
    moveSlider('Price', INPUT_RANGES.price, 900_000);
    const nextIndex = getStops(INPUT_RANGES.price).indexOf(910_000);

    const renderedParts = listRenderedParts(() =>
      fireEvent(getNativeSlider('Price'), 'valueChange', nextIndex),
    );

    expect(renderedParts).toEqual(new Set(['summary', 'Price', 'Valuation', 'Loan amount']));
  });

  it.each([
    ['Property', 'Price', 1_075_000],
    ['Loan', 'Loan amount', 750_000],
    ['Loan', 'Tenure', 30],
  ])('in %s marks the limit of %s', async (title, label, expectedMarker) => {
    await renderApp();

    await pressButton(title);

    expect(getMarker(label)).toBe(expectedMarker);
  });
});

describe('the loan amount', () => {
  async function renderLoanAndPrice(overrides = {}) {
    const services = await renderAppWithInput(overrides);
    await pressButton('Property');
    await pressButton('Loan');
    return services;
  }

  it('follows the maximum as the price changes', async () => {
    await renderLoanAndPrice();

    await dragSlider('Price', INPUT_RANGES.price, 1_200_000);

    expect(getPill('Loan amount')).toHaveTextContent('S$900,000');
  });

  it('moves its native thumb after a price drag', async () => {
    await renderLoanAndPrice();

    await dragSlider('Price', INPUT_RANGES.price, 1_200_000);

    expect(getNativeSlider('Loan amount').props.value).toBe(
      getStops(INPUT_RANGES.loanAmount).indexOf(900_000),
    );
  });

  it('stays where it was set as the price changes', async () => {
    await renderLoanAndPrice(MANUAL_LOAN);

    await dragSlider('Price', INPUT_RANGES.price, 1_200_000);

    expect(getPill('Loan amount')).toHaveTextContent('S$600,000');
  });

  it('follows the maximum again after one tap', async () => {
    await renderLoanAndPrice(MANUAL_LOAN);

    await pressButton('Let the loan follow the maximum');

    expect(getPill('Loan amount')).toHaveTextContent('S$750,000');
  });

  it('is capped during a drag, with no toast yet', async () => {
    const services = await renderLoanAndPrice(MANUAL_LOAN);

    moveSlider('Loan amount', INPUT_RANGES.loanAmount, 800_000);

    expect(getPill('Loan amount')).toHaveTextContent('S$750,000');
    expect(countCapToasts(services)).toBe(0);
  });

  it('explains the cap once, on release', async () => {
    const services = await renderLoanAndPrice(MANUAL_LOAN);

    await dragSlider('Loan amount', INPUT_RANGES.loanAmount, 800_000, 850_000, 900_000);

    expect(
      screen.getByText('Loan capped at S$750,000, the most that the home’s value allows (LTV).'),
    ).toBeOnTheScreen();
    expect(countCapToasts(services)).toBe(1);
  });

  it('moves the native thumb back to the cap on release', async () => {
    await renderLoanAndPrice();
    moveSlider('Loan amount', INPUT_RANGES.loanAmount, 900_000);
    const heldValue = getNativeSlider('Loan amount').props.value;

    await releaseSlider('Loan amount');

    expect(Math.round(getNativeSlider('Loan amount').props.value)).toBe(
      getStops(INPUT_RANGES.loanAmount).indexOf(750_000),
    );
    expect(getNativeSlider('Loan amount').props.value).not.toBe(heldValue);
  });

  it('sends the native thumb a new value after a flick past the cap that arrives in one batch', async () => {
    await renderLoanAndPrice();
    const initialValue = getNativeSlider('Loan amount').props.value;

    await act(async () => {
      moveSlider('Loan amount', INPUT_RANGES.loanAmount, 900_000);
      fireEvent(getNativeSlider('Loan amount'), 'slidingComplete');
    });

    expect(getNativeSlider('Loan amount').props.value).not.toBe(initialValue);
  });

  it('keeps following the maximum after a drag past it', async () => {
    await renderLoanAndPrice();

    await dragSlider('Loan amount', INPUT_RANGES.loanAmount, 900_000);

    expect(screen.getByText('Follows the maximum loan until you set it')).toBeOnTheScreen();
  });

  it('explains the cap of a typed amount', async () => {
    await renderLoanAndPrice();

    await enterValue('Loan amount', '900000');

    expect(screen.getByText(/^Loan capped at S\$750,000/)).toBeOnTheScreen();
  });

  it('explains the cap once when lower prices cut a set amount', async () => {
    const services = await renderLoanAndPrice(MANUAL_LOAN);

    await dragSlider('Price', INPUT_RANGES.price, 700_000);
    await dragSlider('Price', INPUT_RANGES.price, 600_000);

    expect(countCapToasts(services)).toBe(1);
  });
});
