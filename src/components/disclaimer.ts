export const DISCLAIMER =
  'These figures are estimates for planning. They are not financial, legal or tax advice, or an offer of a loan. ' +
  'Rules change, and lenders make their own assessments. Confirm every figure with your bank or HDB, the CPF Board, ' +
  'IRAS and your lawyer before you pay a deposit.';
