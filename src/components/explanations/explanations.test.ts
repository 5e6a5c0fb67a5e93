import fc from 'fast-check';
import { planInputArbitrary, PROPERTY_TEST_OPTIONS } from '../../../test/arbitraries';
import { buildPlanSource } from '../../../test/buildPlan';
import { PURCHASE_CASES } from '../../../test/cases/purchaseCases';
import { explainCashNow, explainMinCash } from './explainCash';
import { explainAbsd, explainBsd } from './explainDuties';
import { explainInstalment } from './explainInstalment';
import { explainMaxLoan } from './explainMaxLoan';
import { explainMsr, explainTdsr } from './explainRatios';

const HDB_RESALE = buildPlanSource(PURCHASE_CASES.hdbResale.overrides);

function listValues({ rows }) {
  return rows.map(({ label, value }) => [label, typeof value === 'number' ? Math.round(value) : value]);
}

describe('explainMaxLoan', () => {
  it('lists the limits from the lowest', () => {
    expect(listValues(explainMaxLoan(HDB_RESALE))).toEqual([
      ['Property value (LTV)', 435_000],
      ['Mortgage ratio (MSR)', 442_840],
      ['After using your CPF', 484_100],
      ['All debts (TDSR)', 811_874],
    ]);
  });

  it('marks the limit that binds', () => {
    const { rows } = explainMaxLoan(buildPlanSource(PURCHASE_CASES.rightSizer.overrides));

    expect(rows.filter(({ badge }) => badge).map(({ label }) => label)).toEqual(['After using your CPF']);
  });

  it('says why the long-tenure tier applies', () => {
    expect(explainMaxLoan(buildPlanSource({ buyers: [{ age: 41 }] })).notes).toContain(
      'The loan-to-value (LTV) limit is 55% because you have no other housing loan and your age of 41 plus 25 years is over 65.',
    );
  });

  it('gives the income that would support the full LTV', () => {
    expect(explainMaxLoan(buildPlanSource({ buyers: [{ monthlyIncome: 6_000 }] })).notes).toContain(
      'Income limits this loan. A counted income of S$7,198 a month, S$1,198 more than now, would support the full S$750,000.',
    );
  });
});

describe('the income for full LTV', () => {
  const HDB_LOAN = { property: { type: 'HDB', price: 600_000 }, loan: { source: 'HDB' } };

  it('says when HDB would still lend less after CPF', () => {
    const source = buildPlanSource({
      ...HDB_LOAN,
      buyers: [{ monthlyIncome: 4_000 }],
      funds: { cpfOA: 250_000 },
    });

    expect(explainMaxLoan(source).notes[0]).toMatch(/HDB would still lend only S\$384,100/);
  });

  it('says when it is above the income ceiling', () => {
    const source = buildPlanSource({
      ...HDB_LOAN,
      buyers: [{ monthlyIncome: 7_000 }],
      property: { type: 'HDB', price: 750_000 },
    });

    expect(explainMaxLoan(source).notes[0]).toMatch(/above the S\$8,000 income ceiling/);
  });
});

describe('explainInstalment', () => {
  it('gives the highest instalment of a loan that is paid out in stages', () => {
    expect(explainInstalment(buildPlanSource(PURCHASE_CASES.newLaunch.overrides)).notes[0]).toMatch(
      /rises to S\$6,500/,
    );
  });
});

describe('explainTdsr', () => {
  it('shows the instalment at the stress rate against the limit', () => {
    expect(listValues(explainTdsr(buildPlanSource({ buyers: [{ monthlyDebt: 500 }] })))).toEqual([
      ['Instalment at 4%', 3_959],
      ['Other debts', 500],
      ['Monthly payments', 4_459],
      ['Counted income', 10_000],
      ['Limit at 55%', 5_500],
    ]);
  });

  it('says that the test stands in for HDB’s own', () => {
    expect(explainTdsr(HDB_RESALE).notes.join()).toMatch(/HDB publishes no TDSR/);
  });
});

describe('explainBsd', () => {
  it('lists each band that the price reaches', () => {
    expect(listValues(explainBsd(HDB_RESALE))).toEqual([
      ['1% of the first S$180,000', 1_800],
      ['2% of the next S$180,000', 3_600],
      ['3% of the next S$240,000', 7_200],
      ['Total, rounded down', 12_600],
    ]);
  });
});

describe('explainAbsd', () => {
  it('names the remission', () => {
    expect(explainAbsd(buildPlanSource(PURCHASE_CASES.shortOfDuty.overrides)).notes).toEqual([
      'A married couple with a citizen pays no ABSD when neither owns a property.',
    ]);
  });

  it('says that a refund is not counted', () => {
    const source = buildPlanSource({ isMarriedCouple: true, buyers: [{ propertiesOwned: 1 }, {}] });

    expect(explainAbsd(source).notes.at(-1)).toMatch(/within 6 months.*does not count the refund/);
  });
});

describe('the cash explanations', () => {
  it('add the valuation gap to the minimum cash', () => {
    expect(listValues(explainMinCash(buildPlanSource({ property: { valuation: 900_000 } })))).toEqual([
      ['Minimum cash downpayment', 45_000],
      ['Price above the valuation', 100_000],
      ['Least cash towards the price', 145_000],
    ]);
  });

  it('list the stages that make up the cash required now', () => {
    expect(listValues(explainCashNow(HDB_RESALE))).toEqual([
      ['Option fee', 1_000],
      ['Exercise the option', 4_000],
      ['Stamp duty', 12_600],
      ['Total', 17_600],
    ]);
  });
});

it('no explanation of any valid input shows a missing or negative value', () => {
  const explainers = [
    explainMaxLoan,
    explainInstalment,
    explainTdsr,
    explainMsr,
    explainBsd,
    explainAbsd,
    explainMinCash,
    explainCashNow,
  ];
  const property = fc.property(planInputArbitrary, (input) => {
    const source = buildPlanSource(input);

    expect(JSON.stringify(explainers.map((explain) => explain(source)))).not.toMatch(
      /undefined|NaN|null|Infinity|−|:-/,
    );
  });

  fc.assert(property, PROPERTY_TEST_OPTIONS);
});
