import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { enterValue, getPill, openKeypad, openTab, pressButton, typeKeys } from '../../../test/userActions';

async function openPriceKeypad() {
  const services = await renderApp();
  await pressButton('Property');
  await openKeypad('Price');
  return services;
}

function queryKeypad() {
  return screen.queryByLabelText(/^Keypad for /);
}

describe('the keypad', () => {
  it('shows the range of the field', async () => {
    await openPriceKeypad();

    expect(queryKeypad()).toHaveTextContent(/S\$100,000 to S\$20,000,000/);
  });

  it('gives 850,000 for 850000 in a field whose minimum is 100,000', async () => {
    await openPriceKeypad();

    await typeKeys('850000');
    await pressButton('Done');

    expect(getPill('Price')).toHaveTextContent('S$850,000');
  });

  it('does not clamp while typing', async () => {
    await openPriceKeypad();

    await typeKeys('5');

    expect(getPill('Price')).toHaveTextContent('S$5');
  });

  it.each([
    ['5', 'S$100,000'],
    ['99999999', 'S$20,000,000'],
  ])('clamps %s to %s on Done', async (keys, expectedText) => {
    await openPriceKeypad();

    await typeKeys(keys);
    await pressButton('Done');

    expect(getPill('Price')).toHaveTextContent(expectedText);
  });

  it('keeps a value between two slider steps', async () => {
    await openPriceKeypad();

    await typeKeys('1234567');
    await pressButton('Done');

    expect(getPill('Price')).toHaveTextContent('S$1,234,567');
  });

  it('updates the summary on each keystroke in range', async () => {
    await openPriceKeypad();

    await typeKeys('800000');

    expect(screen.getByText('Using 600,000 · LTV 75%')).toBeOnTheScreen();
  });

  it('restores the old value after an empty entry', async () => {
    await renderApp();
    await openKeypad('Monthly income');
    await typeKeys('7');

    await pressButton('Delete digit');
    await pressButton('Done');

    expect(getPill('Monthly income')).toHaveTextContent('S$10,000');
  });

  it('leaves the loan following the maximum after an empty entry', async () => {
    await renderApp();
    await pressButton('Loan');
    await openKeypad('Loan amount');
    await typeKeys('7');

    await pressButton('Delete digit');
    await pressButton('Done');

    expect(screen.getByText('Follows the maximum loan until you set it')).toBeOnTheScreen();
  });

  it('offers a decimal point for a rate', async () => {
    await renderApp();
    await pressButton('Loan');

    await enterValue('Interest rate', '1.68');

    expect(getPill('Interest rate')).toHaveTextContent('1.68%');
  });

  it.each([
    ['a scroll', () => fireEvent(getPill('Price'), 'scrollBeginDrag')],
    [
      'a touch outside it',
      () => fireEvent(screen.getByText('New profile'), 'startShouldSetResponderCapture'),
    ],
    ['the back button', ({ backButton }) => act(() => void backButton.press())],
    ['the opening of a sheet', () => pressButton(/^BSD/).then(() => pressButton('Close'))],
    ['a change of tab', () => openTab('Settings').then(() => openTab('Planner'))],
  ])('closes and clamps on %s', async (_, dismissKeypad) => {
    const services = await openPriceKeypad();
    await typeKeys('5');

    await dismissKeypad(services);

    expect(queryKeypad()).toBeNull();
    expect(getPill('Price')).toHaveTextContent('S$100,000');
  });

  it('gives the report its clamped value', async () => {
    const { printer } = await openPriceKeypad();
    await typeKeys('5');

    await pressButton('Report');

    expect(printer.calls[0].html).toContain('Private resale at S$100,000');
  });

  it('clamps the first field when a second one opens', async () => {
    await openPriceKeypad();
    await typeKeys('5');

    await enterValue('Valuation', '120000');

    expect(getPill('Price')).toHaveTextContent('S$100,000');
  });
});
