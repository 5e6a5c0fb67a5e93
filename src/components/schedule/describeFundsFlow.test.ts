import fc from 'fast-check';
import { planInputArbitrary, PROPERTY_TEST_OPTIONS } from '../../../test/arbitraries';
import { buildPlan } from '../../../test/buildPlan';
import { PURCHASE_CASES } from '../../../test/cases/purchaseCases';
import { BUILT_IN_RULE_SET, calculatePlan } from '../../domain';
import { describeFundsFlow, listFundsNotes } from './describeFundsFlow';
import { listTableRows } from './table';

function parseCell(cell) {
  return Number(cell.replace('−', '-').replaceAll(',', ''));
}

describe('describeFundsFlow', () => {
  it.each([
    ['cash', 0],
    ['CPF', 1],
  ])(
    'has printed rows that add up to each %s balance within a dollar, for any input',
    (_name, columnIndex) => {
      fc.assert(
        fc.property(planInputArbitrary, (input) => {
          const [firstRow, ...rows] = listTableRows(
            describeFundsFlow(calculatePlan(input, BUILT_IN_RULE_SET)),
          );

          let runningTotal = parseCell(firstRow.cells[columnIndex]);
          for (const { cells, emphasis } of rows) {
            const amount = parseCell(cells[columnIndex]);
            if (emphasis === 'total') expect(Math.abs(runningTotal - amount)).toBeLessThanOrEqual(1);
            runningTotal = emphasis === 'total' ? amount : runningTotal + amount;
          }
        }),
        PROPERTY_TEST_OPTIONS,
      );
    },
  );
});

describe('listFundsNotes', () => {
  it.each([
    [
      'the retirement set-aside',
      PURCHASE_CASES.secondProperty.overrides,
      /S\$34,100 of CPF.*Basic Retirement Sum/,
    ],
    ['a chosen reserve', PURCHASE_CASES.newEc.overrides, /S\$20,000 of CPF.*you chose/],
    ['the Retirement Account transfer', PURCHASE_CASES.rightSizer.overrides, /S\$100,000 of the CPF refund/],
    ['the monthly CPF contribution', PURCHASE_CASES.newFlat.overrides, /S\$1,656 a month/],
    [
      'unused grants',
      { property: { type: 'HDB', price: 400_000 }, funds: { grants: 100_000 } },
      /S\$20,000 of your grants/,
    ],
    ['a lease too short for CPF', { property: { remainingLeaseYears: 20 } }, /lease is too short/],
  ])('explains %s', (_name, overrides, expectedNote) => {
    expect(listFundsNotes(buildPlan(overrides))).toContainEqual(expect.stringMatching(expectedNote));
  });
});
