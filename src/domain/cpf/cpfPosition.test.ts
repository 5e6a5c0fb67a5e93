import { buildPlan } from '../../../test/buildPlan';

function getCpf(overrides) {
  return buildPlan(overrides).assessment.cpf;
}

describe('the CPF position', () => {
  it('counts every CPF input as 0 with no member', () => {
    const cpf = getCpf({
      buyers: [{ residency: 'FOREIGNER', age: 60 }],
      funds: {
        cpfTopUp: 1_000,
        cpfWithdrawal: 2_000,
        cpfReserve: 3_000,
        cpfRefundFromSale: 4_000,
        cpfMonthlyContribution: 500,
      },
    });

    expect(cpf).toMatchObject({
      topUp: 0,
      withdrawal: 0,
      openingBalance: 0,
      minimumBalance: 0,
      usableRefund: 0,
      netContribution: 0,
    });
  });

  it('cuts the top-up to the cash', () => {
    expect(getCpf({ funds: { cash: 10_000, cpfTopUp: 30_000 } }).openingBalance).toBe(160_000);
  });

  it.each([
    [54, 0],
    [55, 150_000],
  ])('at age %d allows a withdrawal of %d', (age, expectedWithdrawal) => {
    expect(getCpf({ buyers: [{ age }], funds: { cpfWithdrawal: 200_000 } }).withdrawal).toBe(
      expectedWithdrawal,
    );
  });

  it('sets aside the gap to the Basic Retirement Sum of each owner', () => {
    const buyers = [
      { propertiesOwned: 1, cpfRetirementBalance: 100_000 },
      { propertiesOwned: 1, cpfRetirementBalance: 200_000 },
      {},
    ];

    expect(getCpf({ buyers }).minimumBalance).toBe(14_100);
  });

  it('sets aside only the reserve on a subsidised home', () => {
    expect(
      getCpf({ buyers: [{ propertiesOwned: 1 }], property: { type: 'HDB' }, funds: { cpfReserve: 5_000 } })
        .minimumBalance,
    ).toBe(5_000);
  });

  it('sends only the share of a member aged 55 to the Retirement Account', () => {
    expect(
      getCpf({ buyers: [{ age: 55 }, { age: 54 }], funds: { cpfRefundFromSale: 300_000 } }).usableRefund,
    ).toBe(150_000);
  });

  it.each([
    { name: 'a private home', overrides: {} },
    {
      name: 'a flat without a citizen',
      overrides: { buyers: [{ residency: 'SPR' }], property: { type: 'HDB' } },
    },
  ])('counts no grants on $name', ({ overrides }) => {
    expect(getCpf({ ...overrides, funds: { grants: 50_000 } }).grants).toBe(0);
  });

  it.each([
    [35, 1_840],
    [36, 1_680],
    [45, 1_680],
    [46, 1_520],
    [50, 1_520],
    [51, 1_200],
    [55, 1_200],
    [56, 960],
    [60, 960],
    [61, 280],
    [65, 280],
    [66, 80],
  ])('estimates the contribution at age %d, above the salary ceiling, as %d', (age, expectedContribution) => {
    expect(getCpf({ buyers: [{ age }] }).monthlyContribution).toBe(expectedContribution);
  });

  it('deducts housing debts from the contribution', () => {
    expect(getCpf({ buyers: [{ monthlyHousingDebt: 1_000 }] }).netContribution).toBe(840);
  });

  it.each([
    [20, 0],
    [21, 1 / 40],
    [59, 39 / 40],
    [60, 1],
    [null, 1],
  ])(
    'gives a lease of %s years at a youngest age of 35 a factor of %d',
    (remainingLeaseYears, expectedFactor) => {
      expect(
        getCpf({ buyers: [{ age: 50 }, { age: 35 }], property: { remainingLeaseYears } }).leaseFactor,
      ).toBe(expectedFactor);
    },
  );
});
