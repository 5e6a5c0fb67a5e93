import { z } from 'zod';
import { BUILT_IN_RULE_SET, ruleSetSchema } from '../../domain';
import { isRecord } from './decoding';

export const editedRulesSchema = z.strictObject({
  /** `effectiveFrom` of the built-in rules at the first edit. */
  basedOn: z.iso.date(),
  // A field that was added to RuleSet after the edit takes its built-in value.
  ruleSet: z.preprocess(
    (storedRuleSet) => (isRecord(storedRuleSet) ? { ...BUILT_IN_RULE_SET, ...storedRuleSet } : storedRuleSet),
    ruleSetSchema,
  ),
});

export type EditedRules = z.infer<typeof editedRulesSchema>;
