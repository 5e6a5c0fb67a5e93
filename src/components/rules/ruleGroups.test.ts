import { BUILT_IN_RULE_SET, ruleSetSchema } from '../../domain';
import { listRuleChanges } from './listRuleChanges';
import { RULE_SECTIONS } from './ruleGroups';

/** These identify a table row. The row's position sets them, so they are not edited. */
const ROW_IDENTITY_KEYS = ['loanCount', 'residency', 'propertyIndex'];

const RULES = RULE_SECTIONS.flatMap(({ listRows }) => listRows(BUILT_IN_RULE_SET)).flatMap(
  ({ rules }) => rules,
);
const NUMBER_RULES = RULES.filter((rule) => rule.kind === 'number');
const GROWING_SECTIONS = RULE_SECTIONS.filter(({ table }) => table?.addition);

function listValuePaths(value, path = []) {
  if (value === null || ROW_IDENTITY_KEYS.includes(path.at(-1))) return [];
  if (typeof value !== 'object') return [path.join('.')];
  return Object.entries(value).flatMap(([key, child]) => listValuePaths(child, [...path, key]));
}

function changeRuleValue(valuePath) {
  const ruleSet = structuredClone(BUILT_IN_RULE_SET);
  const keys = valuePath.split('.');
  const lastKey = keys.pop();
  const parent = keys.reduce((value, key) => value[key], ruleSet);
  parent[lastKey] = typeof parent[lastKey] === 'string' ? '2030-02-03' : parent[lastKey] + 1;
  return ruleSet;
}

function isWithinSchemaRange(rule, value) {
  const { error } = ruleSetSchema.safeParse(rule.createEdit(value)(BUILT_IN_RULE_SET));
  return !error?.issues.some(({ code }) => code === 'too_small' || code === 'too_big');
}

function repeatEdit(findEdit) {
  const ruleSets = [BUILT_IN_RULE_SET];
  for (let edit = findEdit(BUILT_IN_RULE_SET); edit; edit = findEdit(ruleSets.at(-1))) {
    ruleSets.push(edit(ruleSets.at(-1)));
  }
  return ruleSets;
}

it.each(listValuePaths(BUILT_IN_RULE_SET))(
  'declares exactly one rule that reads and writes %s',
  (valuePath) => {
    const ruleSet = changeRuleValue(valuePath);

    const restoredRuleSets = listRuleChanges(ruleSet).map(({ restoreBuiltIn }) => restoreBuiltIn(ruleSet));

    expect(restoredRuleSets).toEqual([BUILT_IN_RULE_SET]);
  },
);

it('gives every rule a label of its own', () => {
  expect(new Set(RULES.map(({ label }) => label)).size).toBe(RULES.length);
});

it.each(NUMBER_RULES)('gives $label the range of the schema', (rule) => {
  const { min, max } = rule.range;

  const results = [min - 1, min, max, max + 1].map((value) => isWithinSchemaRange(rule, value));

  expect(results).toEqual([false, true, true, false]);
});

describe.each(GROWING_SECTIONS)('$table.label', ({ listRows, table }) => {
  it('stays valid while rows are added up to the limit', () => {
    const ruleSets = repeatEdit((ruleSet) => table.addition.isAllowed(ruleSet) && table.addition.edit);

    expect(ruleSets.length).toBeGreaterThan(1);
    expect(ruleSets.filter((ruleSet) => !ruleSetSchema.safeParse(ruleSet).success)).toEqual([]);
  });

  it('stays valid while rows are removed down to one', () => {
    const ruleSets = repeatEdit((ruleSet) => listRows(ruleSet).find(({ removal }) => removal)?.removal.edit);

    expect(listRows(ruleSets.at(-1))).toHaveLength(1);
    expect(ruleSets.filter((ruleSet) => !ruleSetSchema.safeParse(ruleSet).success)).toEqual([]);
  });

  it('returns to the built-in rules when it is restored after an addition', () => {
    const ruleSet = table.addition.edit(BUILT_IN_RULE_SET);

    expect(table.restoreBuiltIn(ruleSet)).toEqual(BUILT_IN_RULE_SET);
  });
});
