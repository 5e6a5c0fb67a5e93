import { BUILT_IN_RULE_SET } from '../../domain';
import { listRuleChanges } from './listRuleChanges';

function listChangeTexts(overrides) {
  const changes = listRuleChanges({ ...BUILT_IN_RULE_SET, ...overrides });
  return changes.map(({ label, builtInText, currentText }) => [label, builtInText, currentText]);
}

it('lists nothing for the built-in rules', () => {
  expect(listChangeTexts({})).toEqual([]);
});

it('shows a fraction as a percentage', () => {
  expect(listChangeTexts({ tdsrCap: 0.575 })).toEqual([['TDSR cap', '55%', '57.5%']]);
});

it('shows a date in words', () => {
  expect(listChangeTexts({ effectiveFrom: '2027-03-01' })).toEqual([
    ['Effective date', '1 Jan 2027', '1 Mar 2027'],
  ]);
});

it('names the row of a changed table value', () => {
  expect(listChangeTexts({ ssdRatesPct: [16, 13, 8, 4] })).toEqual([['SSD (year 2)', '12%', '13%']]);
});

it('lists a table with another row count as one change', () => {
  const bsdBands = [
    { upTo: 500_000, ratePct: 2 },
    { upTo: null, ratePct: 4 },
  ];

  expect(listChangeTexts({ bsdBands })).toEqual([
    [
      'BSD bands',
      expect.stringMatching(/^Up to S\$180,000: 1%; /),
      'Up to S$500,000: 2%; Above S$500,000: 4%',
    ],
  ]);
});
