import { buildReportSource } from '../../../../test/buildReportSource';
import { buildSaleWorksheet } from '../../../../test/buildSaleWorksheet';
import { PURCHASE_CASES } from '../../../../test/cases/purchaseCases';
import { EMPTY_PREPARED_BY } from '../../../storage/formats/preparedBy';
import { buildReport } from './buildReport';

function listInputLabels(report) {
  return report.inputGroups.flatMap(({ rows }) => rows.map(({ label }) => label));
}

describe('buildReport', () => {
  it.each(Object.values(PURCHASE_CASES))('summarises $name', ({ overrides, expected }) => {
    const { summary } = buildReport(buildReportSource(overrides));

    expect(summary.status).toBe(expected.affordabilityStatus);
    expect(summary.mainFigures.map(({ value }) => value)).toEqual([
      expected.maxPrice,
      expected.maxLoan,
      expect.closeTo(expected.monthlyInstalment),
    ]);
  });

  it('gives the reason, and no highest price, for a purchase that is not eligible', () => {
    const { summary } = buildReport(buildReportSource({ buyers: [{ age: 30 }], property: { type: 'HDB' } }));

    expect(summary.reasons).toEqual(['A single buyer of an HDB flat must be 35 or older.']);
    expect(summary.mainFigures[0].value).toBe('None');
  });

  it('lists an optional input that is in use', () => {
    expect(listInputLabels(buildReport(buildReportSource({ funds: { cpfTopUp: 5_000 } })))).toContain(
      'CPF top-up',
    );
  });

  it('leaves out an optional input that is 0', () => {
    expect(listInputLabels(buildReport(buildReportSource()))).not.toContain('CPF top-up');
  });

  it('lists the sale worksheet while it matches the inputs', () => {
    const funds = { saleProceeds: 231_740, cpfRefundFromSale: 250_000 };

    const report = buildReport(buildReportSource({ funds }, { saleWorksheet: buildSaleWorksheet() }));

    expect(report.inputGroups.at(-1).rows).toContainEqual({ label: 'Net cash', value: 'S$231,740' });
  });

  it('leaves out the sale worksheet once the proceeds differ', () => {
    const funds = { saleProceeds: 200_000, cpfRefundFromSale: 250_000 };

    const report = buildReport(buildReportSource({ funds }, { saleWorksheet: buildSaleWorksheet() }));

    expect(listInputLabels(report)).not.toContain('Net cash');
  });

  it('lists only the Prepared by details that are set', () => {
    const preparedBy = { ...EMPTY_PREPARED_BY, name: 'Agent A', ceaNumber: 'R000000A' };

    expect(buildReport(buildReportSource({}, { preparedBy })).preparedByLines).toEqual([
      'Agent A',
      'CEA no. R000000A',
    ]);
  });

  it('repeats no note across the workings', () => {
    const { workings } = buildReport(buildReportSource({ buyers: [{ monthlyIncome: 6_000 }] }));

    const notes = workings.flatMap((working) => working.notes);

    expect(notes).toEqual([...new Set(notes)]);
  });
});
