import { DISCLAIMER } from '../../../components/disclaimer';
import { explainCashNow, explainMinCash } from '../../../components/explanations/explainCash';
import { explainAbsd, explainBsd } from '../../../components/explanations/explainDuties';
import { explainMaxLoan } from '../../../components/explanations/explainMaxLoan';
import { explainMsr, explainTdsr } from '../../../components/explanations/explainRatios';
import type { Explanation } from '../../../components/explanations/explanation';
import { describeInputs } from '../../../components/inputs/describeInputs';
import { describeProperty } from '../../../components/labels';
import { omitAbsentItems } from '../../../components/omitAbsentItems';
import { listRuleChanges } from '../../../components/rules/listRuleChanges';
import { describeSaleWorksheet } from '../../../components/sale/describeSaleWorksheet';
import { describeFundsFlow, listFundsNotes } from '../../../components/schedule/describeFundsFlow';
import { describeInstalments } from '../../../components/schedule/describeInstalments';
import {
  describeStageDates,
  describeStages,
  describeTotalPayment,
} from '../../../components/schedule/describePayments';
import type { SaleWorksheet } from '../../../domain';
import { convertToIsoDate, formatDate } from '../../../format/date';
import { formatMoney } from '../../../format/number';
import type { PlanState, PreparedBy } from '../../../storage';
import { buildSummary } from './buildSummary';
import type { Report, ValueGroup } from './report';

export interface ReportSource {
  planState: PlanState;
  /** null for a draft that has never been saved. */
  profileName: string | null;
  saleWorksheet: SaleWorksheet | null;
  preparedBy: PreparedBy | null;
  preparedAt: Date;
}

function listPreparedByLines(preparedBy: PreparedBy | null): string[] {
  if (!preparedBy) return [];
  const { name, agency, ceaNumber, phone, email } = preparedBy;
  return [name, agency, ceaNumber && `CEA no. ${ceaNumber}`, phone, email].filter((line) => line !== '');
}

function listInputGroups({ planState, saleWorksheet }: ReportSource): ValueGroup[] {
  const inputGroups = describeInputs(planState).map(({ title, inputs }) => ({
    title,
    rows: inputs
      .filter(({ isInUse }) => isInUse)
      .map(({ label, text, note }) => ({ label, value: text, note })),
  }));
  const saleRows = describeSaleWorksheet(saleWorksheet, planState.input, planState.ruleSet) ?? [];
  return [...inputGroups, { title: 'Sale of your home', rows: saleRows }].filter(
    ({ rows }) => rows.length > 0,
  );
}

function listWorkings(planState: PlanState): Explanation[] {
  const explanations = omitAbsentItems([
    explainMaxLoan(planState),
    explainTdsr(planState),
    planState.plan.assessment.msrTest && explainMsr(planState),
    explainBsd(planState),
    explainAbsd(planState),
    explainMinCash(planState),
    explainCashNow(planState),
  ]);
  // Each explanation is written to stand alone, so some share a note. The report keeps its first occurrence.
  return explanations.map((explanation, index) => {
    const earlierNotes = explanations.slice(0, index).flatMap(({ notes }) => notes);
    return { ...explanation, notes: explanation.notes.filter((note) => !earlierNotes.includes(note)) };
  });
}

export function buildReport(source: ReportSource): Report {
  const { planState, profileName, preparedBy, preparedAt } = source;
  const { input, plan, ruleSet } = planState;
  const ruleChanges = listRuleChanges(ruleSet).map(({ label, currentText, builtInText }) => ({
    label,
    value: currentText,
    note: `built-in: ${builtInText}`,
  }));
  return {
    title: profileName ?? 'Your home purchase',
    subtitle: `${describeProperty(input)} at ${formatMoney(plan.price)}`,
    dateLines: [
      `Prepared ${formatDate(convertToIsoDate(preparedAt))}`,
      `Rules from ${formatDate(ruleSet.effectiveFrom)}${ruleChanges.length > 0 ? ' · edited' : ''}`,
    ],
    preparedByLines: listPreparedByLines(preparedBy),
    summary: buildSummary(planState),
    totalPayment: describeTotalPayment(plan),
    inputGroups: listInputGroups(source),
    ruleChanges,
    workings: listWorkings(planState),
    stages: describeStages(plan),
    stageDatesNote: describeStageDates(plan),
    fundsFlow: describeFundsFlow(plan),
    fundsNotes: listFundsNotes(plan),
    instalments: describeInstalments(plan),
    disclaimer: DISCLAIMER,
  };
}
