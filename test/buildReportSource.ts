import { BUILT_IN_RULE_SET } from '../src/domain';
import type { ReportSource } from '../src/features/report/model/buildReport';
import { createPlanState } from '../src/storage/planState';
import { buildPlanInput, type PlanInputOverrides } from './buildPlanInput';

export function buildReportSource(
  inputOverrides: PlanInputOverrides = {},
  overrides: Partial<ReportSource> = {},
): ReportSource {
  return {
    planState: createPlanState(buildPlanInput(inputOverrides), BUILT_IN_RULE_SET),
    profileName: 'Client A',
    saleWorksheet: null,
    preparedBy: null,
    preparedAt: new Date(2027, 0, 10),
    ...overrides,
  };
}
