import { BUILT_IN_RULE_SET, type RuleSet } from '../../domain';
import type { RuleRow, RuleSection, RuleSetEdit } from './rule';
import { createPercentageRule } from './tableRows';

interface RateListOptions {
  title: string;
  note?: string;
  /** Starts each label, such as "Citizen ABSD". */
  listName: string;
  /** What a row stands for, such as "year". */
  rowNoun: string;
  columnLabel: string;
  maxRowCount: number;
  describeRow: (rowIndex: number, isLastRow: boolean) => string;
  getRates: (ruleSet: RuleSet) => number[];
  setRates: (ruleSet: RuleSet, ratesPct: number[]) => RuleSet;
  getAddedRate: (ratesPct: number[]) => number;
}

/** One rate for each of the first, second, third… Only the end of the list grows or shrinks, and one row always stays. */
export function defineRateListSection(options: RateListOptions): RuleSection {
  const { title, note, listName, rowNoun, columnLabel, maxRowCount } = options;
  const { describeRow, getRates, setRates, getAddedRate } = options;

  function editRates(update: (ratesPct: number[]) => number[]): RuleSetEdit {
    return (ruleSet) => setRates(ruleSet, update(getRates(ruleSet)));
  }

  function createRow(ratePct: number, rowIndex: number, ratesPct: number[]): RuleRow {
    const isLastRow = rowIndex === ratesPct.length - 1;
    const label = describeRow(rowIndex, isLastRow);
    const name = `${listName} (${label.toLowerCase()})`;
    const rule = createPercentageRule(name, ratePct, (value) =>
      editRates((current) => current.map((rate, index) => (index === rowIndex ? value : rate))),
    );
    const removal = { label: `Remove ${name}`, edit: editRates((current) => current.slice(0, rowIndex)) };
    return { label, rules: [rule], removal: isLastRow && rowIndex > 0 ? removal : undefined };
  }

  return {
    title,
    note,
    listRows: (ruleSet) => getRates(ruleSet).map(createRow),
    table: {
      label: `${listName} rates`,
      columnLabels: [columnLabel, 'Rate'],
      restoreBuiltIn: editRates(() => getRates(BUILT_IN_RULE_SET)),
      addition: {
        label: `Add a ${rowNoun}`,
        isAllowed: (ruleSet) => getRates(ruleSet).length < maxRowCount,
        edit: editRates((current) => [...current, getAddedRate(current)]),
      },
    },
  };
}
