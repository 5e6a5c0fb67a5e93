import type { Explanation } from '../../../components/explanations/explanation';
import type { Instalments } from '../../../components/schedule/describeInstalments';
import type { Payment } from '../../../components/schedule/describePayments';
import type { Table } from '../../../components/schedule/table';
import type { AffordabilityStatus } from '../../../domain';

export const REPORT_LABEL = 'Property purchase plan';

export const SECTION_TITLES = {
  funding: 'What you pay, and from where',
  inputs: 'What this plan assumes',
  ruleChanges: 'Edited rules',
  workings: 'How the loan and duties were worked out',
  schedule: 'Payment schedule',
  fundsFlow: 'Funds flow',
  repayment: 'Repayment by year',
};

export interface ReportFigure {
  label: string;
  /** A number is an amount of money. */
  value: number | string;
  detail: string;
  /** Set for a ratio that applies. */
  isPassed?: boolean;
}

export interface ReportSummary {
  status: AffordabilityStatus;
  headline: string;
  reasons: string[];
  mainFigures: ReportFigure[];
  otherFigures: ReportFigure[];
}

export interface ValueRow {
  label: string;
  value: string;
  note?: string;
}

export interface ValueGroup {
  title: string;
  rows: ValueRow[];
}

/** Everything that the report says. The preview and the PDF each draw all of it. */
export interface Report {
  /** The profile's name, which is user text. */
  title: string;
  subtitle: string;
  /** The date prepared and the date of the rules. */
  dateLines: string[];
  /** User text: the details that are set, one to a line. */
  preparedByLines: string[];
  summary: ReportSummary;
  totalPayment: Payment;
  inputGroups: ValueGroup[];
  ruleChanges: ValueRow[];
  workings: Explanation[];
  stages: Payment[];
  stageDatesNote: string;
  fundsFlow: Table;
  fundsNotes: string[];
  /** null with no loan. */
  instalments: Instalments | null;
  disclaimer: string;
}
