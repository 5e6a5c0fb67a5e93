import { buildPlanInput } from '../../../test/buildPlanInput';
import { BUILT_IN_RULE_SET } from '../../domain';
import { createPlanState } from '../../storage/planState';
import { compareInputs } from './compareInputs';

function listDifferences(...overridesList) {
  const states = overridesList.map((overrides) =>
    createPlanState(buildPlanInput(overrides), BUILT_IN_RULE_SET),
  );
  return compareInputs(states).differing;
}

describe('compareInputs', () => {
  it('finds no difference between equal inputs', () => {
    expect(listDifferences({}, {})).toEqual([]);
  });

  it('lists an input that differs in one column only', () => {
    expect(listDifferences({}, {}, { loan: { ratePct: 3 } })).toEqual([
      { title: 'Loan', rows: [{ label: 'Interest rate', texts: ['2.6%', '2.6%', '3%'] }] },
    ]);
  });

  it('puts a buyer that the first column lacks after the other buyers', () => {
    const sections = listDifferences({}, { buyers: [{ age: 30 }, {}], property: { price: 900_000 } });

    expect(sections.map(({ title }) => title).slice(0, 3)).toEqual(['Buyer 1', 'Buyer 2', 'Property']);
  });

  it('shows a dash where a profile lacks an input', () => {
    expect(listDifferences({}, { buyers: [{}, {}] })[0].rows[0]).toEqual({
      label: 'Age',
      texts: ['—', '35'],
    });
  });

  it('omits an input that is absent in one column and unused in the other', () => {
    const labels = listDifferences({}, { property: { type: 'HDB' } }).flatMap(({ rows }) =>
      rows.map(({ label }) => label),
    );

    expect(labels).not.toContain('Housing grants');
  });
});
