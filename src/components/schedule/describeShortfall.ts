import {
  calculateReimbursableDuty,
  convertDayToMonth,
  determineShortfallCause,
  type LateFunds,
  type Plan,
  type Stage,
} from '../../domain';
import { formatMoney } from '../../format/number';
import { omitAbsentItems } from '../omitAbsentItems';

export interface Warning {
  /** A sentence in bold, before `message`. */
  title: string;
  message: string;
}

/** "on day 28", or "around month 7" for a stage that follows construction. */
function describeDueTime({ dueDayOffset, due }: Stage): string {
  return due.definition.buildProgressPct === null
    ? `on day ${dueDayOffset}`
    : `around month ${convertDayToMonth(dueDayOffset)}`;
}

function describeLateFunds({ source, amount, arrivalStage }: LateFunds): string {
  const sourceText = source === 'SALE' ? 'from your sale' : 'of other funds';
  return `${formatMoney(amount)} ${sourceText} arrives only ${describeDueTime(arrivalStage)}.`;
}

function describeCashOnly(stage: Stage, plan: Plan): string {
  if (stage.due.cashOnly < stage.amount) return `${formatMoney(stage.due.cashOnly)} of this is due in cash.`;
  return stage.id === 'STAMP_DUTY' && calculateReimbursableDuty(plan)
    ? 'This is due in cash. CPF can pay you back only at completion.'
    : 'This is due in cash.';
}

function describeSpentFunds(reservedCpf: number, { assessment }: Plan): string {
  if (assessment.purchase.members.length === 0) return 'Your cash runs out.';
  return reservedCpf > 0
    ? `Your cash and CPF run out, apart from ${formatMoney(reservedCpf)} that stays in CPF.`
    : 'Your cash and CPF run out.';
}

/** null for a stage that is paid in full. */
export function describeShortfall(stage: Stage, plan: Plan): Warning | null {
  if (!stage.isShort) return null;
  const { isCashOnly, reservedCpf, lateFunds } = determineShortfallCause(stage, plan);
  const cause = isCashOnly ? describeCashOnly(stage, plan) : describeSpentFunds(reservedCpf, plan);
  return {
    // A shortfall below 50 cents would otherwise read as S$0.
    title: `Short by ${formatMoney(Math.max(1, stage.shortfall))}.`,
    message: [cause, ...lateFunds.map(describeLateFunds)].join(' '),
  };
}

function describeExtraCash({ totalShortfall, assessment: { cpf } }: Plan): string {
  const condition = cpf.isTopUpCut ? `, with your CPF top-up lowered to ${formatMoney(cpf.topUp)}` : '';
  return `You need ${formatMoney(totalShortfall)} more in cash${condition}.`;
}

/** When the money first runs out, and what would clear every shortfall. null if no stage is short. */
export function describeFirstShortfall(plan: Plan): Warning | null {
  const shortStages = plan.stages.filter(({ isShort }) => isShort);
  const [firstShortStage] = shortStages;
  if (!firstShortStage) return null;
  return {
    title: `You run out ${describeDueTime(firstShortStage)}.`,
    message: omitAbsentItems([
      describeExtraCash(plan),
      shortStages.length > 1 && `That covers ${shortStages.length} payments.`,
    ]).join(' '),
  };
}
