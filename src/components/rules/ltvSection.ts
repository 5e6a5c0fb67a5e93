import { BUILT_IN_RULE_SET, convertFractionToPct, type RuleSet } from '../../domain';
import { formatCount } from '../../format/number';
import type { RuleRow, RuleSection, RuleSetEdit } from './rule';
import { createPercentageRule, patchRow } from './tableRows';

type LtvTier = RuleSet['ltvTiers'][number];

interface LtvSectionOptions {
  title: string;
  note: string;
  /** Follows "LTV" and "Min. cash" in a label. */
  labelSuffix: string;
  ltvKey: 'maxLtv' | 'longTenureLtv';
  minCashKey: 'minCashPct' | 'longTenureMinCashPct';
}

function describeLoanCount(loanCount: number, isLastTier: boolean): string {
  if (isLastTier) return `${loanCount}+ other loans`;
  return loanCount === 0 ? 'No other loan' : formatCount(loanCount, 'other loan');
}

function editTier(tierIndex: number, patch: Partial<LtvTier>): RuleSetEdit {
  return (ruleSet) => ({ ...ruleSet, ltvTiers: patchRow(ruleSet.ltvTiers, tierIndex, patch) });
}

/** One pair of columns of the tier table: the standard pair or the long-tenure pair. */
export function defineLtvSection(options: LtvSectionOptions): RuleSection {
  const { title, note, labelSuffix, ltvKey, minCashKey } = options;

  function createRow(tier: LtvTier, tierIndex: number, tiers: LtvTier[]): RuleRow {
    const label = describeLoanCount(tier.loanCount, tierIndex === tiers.length - 1);
    const qualifier = `with ${label.toLowerCase()}${labelSuffix}`;
    return {
      label,
      rules: [
        createPercentageRule(`LTV ${qualifier}`, convertFractionToPct(tier[ltvKey]), (valuePct) =>
          editTier(tierIndex, { [ltvKey]: valuePct / 100 }),
        ),
        createPercentageRule(`Min. cash ${qualifier}`, tier[minCashKey], (valuePct) =>
          editTier(tierIndex, { [minCashKey]: valuePct }),
        ),
      ],
    };
  }

  return {
    title,
    note,
    listRows: ({ ltvTiers }) => ltvTiers.map(createRow),
    table: {
      label: `LTV and minimum cash${labelSuffix}`,
      columnLabels: ['Buyer has', 'LTV', 'Min. cash'],
      restoreBuiltIn: (ruleSet) => ({ ...ruleSet, ltvTiers: BUILT_IN_RULE_SET.ltvTiers }),
    },
  };
}
