import { fireEvent, screen, within } from '@testing-library/react-native';
import fc from 'fast-check';
import { planInputArbitrary, PROPERTY_TEST_OPTIONS } from '../../../../test/arbitraries';
import { PURCHASE_CASES } from '../../../../test/cases/purchaseCases';
import { advanceTime, renderApp, renderAppWithInput } from '../../../../test/renderApp';
import { readStoredInput } from '../../../../test/storageDriver';
import { dragSlider, pressButton } from '../../../../test/userActions';
import { BUILT_IN_RULE_SET, INPUT_RANGES, listSuggestions } from '../../../domain';
import * as suggestionsModule from '../../../domain/suggestions/listSuggestions';

const AGE_41 = { buyers: [{ age: 41 }] };

function openSheet() {
  return pressButton(/^(Affordable|Not affordable|Not eligible), /);
}

function getSheet() {
  return within(screen.getByLabelText('Status'));
}

afterEach(() => jest.restoreAllMocks());

describe('the status sheet', () => {
  it('shows the highest price and what holds it there', async () => {
    await renderApp();

    await openSheet();

    expect(getSheet().getByText('S$1,075,000')).toBeOnTheScreen();
    expect(getSheet().getByText('Limited by your cash and CPF')).toBeOnTheScreen();
  });

  it('lists the changes best first', async () => {
    await renderAppWithInput(AGE_41);

    await openSheet();

    const buttons = screen.getAllByRole('button', { name: /^Apply: / });
    expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual([
      'Apply: Borrow over 24 years',
      'Apply: Add S$178,100 in cash',
      'Apply: Buy at S$628,000',
    ]);
  });

  it('makes late sale proceeds affordable with one tap', async () => {
    await renderAppWithInput(PURCHASE_CASES.lateProceeds.overrides);
    await openSheet();

    await pressButton('Apply: Get sale money by day 56');

    expect(getSheet().getByText('Affordable')).toBeOnTheScreen();
  });

  it('undoes two changes, latest first', async () => {
    await renderAppWithInput({ ...AGE_41, funds: { cash: 100_000 } });
    await openSheet();
    await pressButton('Apply: Borrow over 24 years');
    await pressButton('Apply: Add S$28,100 in cash');

    await pressButton('Undo: Add S$28,100 in cash');
    await pressButton('Undo: Borrow over 24 years');

    expect(getSheet().getByText('at S$1,000,000, short by S$228,100')).toBeOnTheScreen();
  });

  it('gives the reason and the deciding input when the buyer is not eligible', async () => {
    await renderAppWithInput({ buyers: [{ age: 30 }], property: { type: 'HDB' } });

    await openSheet();

    expect(screen.getByText('A single buyer of an HDB flat must be 35 or older.')).toBeOnTheScreen();
    expect(screen.getByText('Decided by: Age, or Applying with family')).toBeOnTheScreen();
  });

  it('computes suggestions when it opens, and not during a drag before or after', async () => {
    const listSpy = jest.spyOn(suggestionsModule, 'listSuggestions');
    await renderApp();

    await dragSlider('Age', INPUT_RANGES.age, 40, 41);
    await openSheet();
    await pressButton('Close');
    await advanceTime(1_000);
    await dragSlider('Age', INPUT_RANGES.age, 42, 43);

    expect(listSpy.mock.calls.map(([input]) => input.buyers[0].age)).toEqual([41]);
  });

  it('stores each suggested input on Apply, and the original on Undo, for any valid input', async () => {
    const property = fc.asyncProperty(planInputArbitrary, async (input) => {
      const suggestions = listSuggestions(input, BUILT_IN_RULE_SET);
      fc.pre(suggestions.length > 0);
      const services = await renderApp({ draft: { input } });
      await openSheet();

      for (const [index, suggestion] of suggestions.entries()) {
        fireEvent.press(getSheet().getAllByRole('button', { name: /^Apply: / })[index]);
        await advanceTime();
        expect(readStoredInput(services)).toEqual(suggestion.input);
        await pressButton(/^Undo: /);
        expect(readStoredInput(services)).toEqual(input);
      }
      screen.unmount();
    });

    await fc.assert(property, { ...PROPERTY_TEST_OPTIONS, numRuns: 6, endOnFailure: true });
  });
});
