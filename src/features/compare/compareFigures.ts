import { getClosingBalances, sumStages } from '../../domain';
import type { PlanState } from '../../storage';

type GetAmount = (state: PlanState) => number | null;

export interface FigureRow {
  label: string;
  /** One for each column, in whole dollars. null where the figure does not exist. */
  amounts: (number | null)[];
  /** An amount above 0 is a failure. */
  isShortfall: boolean;
}

const SHORTFALL_LABEL = 'Short by';

const FIGURE_GROUPS: Record<string, Record<string, GetAmount>> = {
  Purchase: {
    [SHORTFALL_LABEL]: ({ plan }) => plan.totalShortfall,
    Price: ({ plan }) => plan.price,
    'Highest affordable price': ({ getMaxPrice }) => getMaxPrice(),
    'Stamp duties (BSD and ABSD)': ({ plan }) => plan.bsd + plan.absd,
  },
  Loan: {
    'Loan amount': ({ plan }) => plan.loanAmount,
    'Monthly instalment': ({ plan }) => plan.monthlyInstalment,
    'Total interest': ({ plan }) => plan.totalInterest,
  },
  'Cash and CPF': {
    'Cash now': ({ plan }) => plan.cashRequiredNow,
    // Includes any shortfall, as `cashRequiredNow` does, so that a plan that fails never looks cheaper.
    'Total cash needed': ({ plan }) => {
      const { fromCash, shortfall } = sumStages(plan.stages);
      return fromCash + shortfall;
    },
    'Total CPF, with any grants': ({ plan }) => sumStages(plan.stages).fromCpf,
    'Cash left': ({ plan }) => getClosingBalances(plan).cash,
    'CPF left': ({ plan }) => getClosingBalances(plan).cpf,
  },
};

/** The shortfall row is left out when no plan has one. */
export function compareFigures(states: PlanState[]): { title: string; rows: FigureRow[] }[] {
  return Object.entries(FIGURE_GROUPS).map(([title, figures]) => ({
    title,
    rows: Object.entries(figures)
      .map(([label, getAmount]) => ({
        label,
        amounts: states.map(getAmount).map((amount) => (amount === null ? null : Math.round(amount))),
        isShortfall: label === SHORTFALL_LABEL,
      }))
      .filter(({ amounts, isShortfall }) => !isShortfall || amounts.some(Boolean)),
  }));
}
