import { View } from 'react-native';
import { explainInstalment } from '../../../components/explanations/explainInstalment';
import { explainMaxLoan } from '../../../components/explanations/explainMaxLoan';
import type { LoanLimitKind } from '../../../domain';
import { formatMoney, formatNumber, formatPercent } from '../../../format/number';
import type { PlanState } from '../../../storage';
import { estimateMoneyWidthEm, Money } from '../../../ui/Money';
import { TEXT_SIZES } from '../../../ui/tokens';
import { usePlanView } from '../usePlanView';
import { ExplainedFigure, type Explain } from './ExplainedFigure';
import { SummaryText } from './SummaryText';
import { useSummaryWidth } from './useSummaryWidth';

/** The loan column is the wider one, because its amount has more digits. */
export const LOAN_COLUMN_SHARE = 0.54;
export const COLUMN_GAP = 12;

/** The mean advance width of a detail line's characters. */
const DETAIL_CHARACTER_WIDTH_EM = 0.54;

const LIMIT_LABELS: Record<LoanLimitKind, string> = {
  LTV: 'LTV limit',
  TDSR: 'TDSR limit',
  MSR: 'MSR limit',
  AFTER_CPF: 'after CPF',
};

interface FigureView {
  label: string;
  amount: number;
  detail: string;
}

function selectMaxLoan({ plan }: PlanState): FigureView {
  return {
    label: `Max loan · ${plan.tenureYears === 0 ? 'no tenure' : LIMIT_LABELS[plan.bindingLimit]}`,
    amount: plan.maxLoan,
    detail:
      plan.loanAmount === 0
        ? 'No loan'
        : `Using ${formatNumber(plan.loanAmount)} · LTV ${formatPercent(plan.ltvPct, 0)}`,
  };
}

function selectInstalment({ plan }: PlanState): FigureView {
  return {
    label: 'Monthly instalment',
    amount: Math.round(plan.monthlyInstalment),
    detail: `Total interest ${formatNumber(plan.totalInterest)}`,
  };
}

interface LoanFigureProps {
  selectView: (state: PlanState) => FigureView;
  explain: Explain;
  columnShare: number;
  isFolded: boolean;
}

function LoanFigure({ selectView, explain, columnShare, isFolded }: LoanFigureProps) {
  const { label, amount, detail } = usePlanView(selectView);
  const columnWidth = (useSummaryWidth() - COLUMN_GAP) * columnShare;
  const fitScale = Math.min(1, columnWidth / (estimateMoneyWidthEm(amount) * TEXT_SIZES.display.fontSize));
  const detailFontSize = Math.min(
    TEXT_SIZES.caption.fontSize,
    columnWidth / (detail.length * DETAIL_CHARACTER_WIDTH_EM),
  );
  return (
    <ExplainedFigure
      accessibilityLabel={`${label}, ${formatMoney(amount)}, ${detail}`}
      explain={explain}
      flexGrow={columnShare * 100}
    >
      <SummaryText>{label}</SummaryText>
      <Money
        amount={amount}
        size="display"
        weight="bold"
        color="summary-primary"
        signColor="summary-secondary"
        fitScale={fitScale}
        maxFontSizeMultiplier={1}
      />
      {!isFolded && (
        <SummaryText maxFontSizeMultiplier={1} style={{ fontSize: detailFontSize }}>
          {detail}
        </SummaryText>
      )}
    </ExplainedFigure>
  );
}

export function LoanFigures({ isFolded }: { isFolded: boolean }) {
  return (
    <View className="flex-row" style={{ gap: COLUMN_GAP }}>
      <LoanFigure
        selectView={selectMaxLoan}
        explain={explainMaxLoan}
        columnShare={LOAN_COLUMN_SHARE}
        isFolded={isFolded}
      />
      <LoanFigure
        selectView={selectInstalment}
        explain={explainInstalment}
        columnShare={1 - LOAN_COLUMN_SHARE}
        isFolded={isFolded}
      />
    </View>
  );
}
