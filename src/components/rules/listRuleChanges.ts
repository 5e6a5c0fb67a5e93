import { BUILT_IN_RULE_SET, type RuleSet } from '../../domain';
import {
  createRestoringEdit,
  formatRuleValue,
  type RuleRow,
  type RuleSection,
  type RuleSetEdit,
} from './rule';
import { RULE_SECTIONS } from './ruleGroups';

export interface RuleChange {
  /** The label of the rule, or of the table if rows were added or removed. */
  label: string;
  builtInText: string;
  currentText: string;
  restoreBuiltIn: RuleSetEdit;
}

const ROW_SEPARATOR = '; ';

/** Splits the text of a change into one line for each table row. */
export function splitChangeText(text: string): string[] {
  return text.split(ROW_SEPARATOR);
}

function describeRow({ label, rules }: RuleRow): string {
  const [firstText, ...otherTexts] = rules.map(formatRuleValue);
  if (label === null) return `Up to ${firstText}: ${otherTexts.join(', ')}`;
  return `${label}: ${[firstText, ...otherTexts].join(', ')}`;
}

/** A table with another row count is one change, because its rows no longer pair with the built-in rows. */
function listSectionChanges({ listRows, table }: RuleSection, ruleSet: RuleSet): RuleChange[] {
  const builtInRows = listRows(BUILT_IN_RULE_SET);
  const currentRows = listRows(ruleSet);
  if (table && builtInRows.length !== currentRows.length) {
    return [
      {
        label: table.label,
        builtInText: builtInRows.map(describeRow).join(ROW_SEPARATOR),
        currentText: currentRows.map(describeRow).join(ROW_SEPARATOR),
        restoreBuiltIn: table.restoreBuiltIn,
      },
    ];
  }

  const currentRules = currentRows.flatMap(({ rules }) => rules);
  return builtInRows
    .flatMap(({ rules }) => rules)
    .flatMap((builtInRule, ruleIndex) => {
      const currentRule = currentRules[ruleIndex];
      if (!currentRule || currentRule.value === builtInRule.value) return [];
      return {
        label: builtInRule.label,
        builtInText: formatRuleValue(builtInRule),
        currentText: formatRuleValue(currentRule),
        restoreBuiltIn: createRestoringEdit<number | string>(builtInRule),
      };
    });
}

/** Every value of `ruleSet` that differs from the built-in rules, in the order of Settings. */
export function listRuleChanges(ruleSet: RuleSet, sections = RULE_SECTIONS): RuleChange[] {
  return sections.flatMap((section) => listSectionChanges(section, ruleSet));
}
