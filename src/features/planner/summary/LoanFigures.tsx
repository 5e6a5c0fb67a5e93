import { View } from 'react-native';
import { explainInstalment } from '../../../components/explanations/explainInstalment';
import { explainMaxLoan } from '../../../components/explanations/explainMaxLoan';
import type { LoanLimitKind } from '../../../domain';
import { formatNumber, formatPercent } from '../../../format/number';
import { usePlanSelector, type PlanState } from '../../../storage';
import { estimateMoneyWidthEm, Money } from '../../../ui/Money';
import { TEXT_SIZES } from '../../../ui/tokens';
import { useCardContentWidth } from '../../../ui/useCardContentWidth';
import { COLUMN_GAP, LEFT_COLUMN_SHARE } from './columns';
import { ExplainedFigure, type Explain } from './ExplainedFigure';
import { LiveText, SummaryText } from './SummaryText';

/** The mean advance width of a detail line's characters. */
const DETAIL_CHARACTER_WIDTH_EM = 0.54;

const LIMIT_LABELS: Record<LoanLimitKind, string> = {
  LTV: 'LTV limit',
  TDSR: 'TDSR limit',
  MSR: 'MSR limit',
  AFTER_CPF: 'after CPF',
};

interface LoanFigureDefinition {
  selectLabel: (state: PlanState) => string;
  selectAmount: (state: PlanState) => number;
  selectDetail: (state: PlanState) => string;
  explain: Explain;
  columnShare: number;
}

const MAX_LOAN: LoanFigureDefinition = {
  selectLabel: ({ plan }) =>
    `Max loan · ${plan.tenureYears === 0 ? 'no tenure' : LIMIT_LABELS[plan.bindingLimit]}`,
  selectAmount: ({ plan }) => plan.maxLoan,
  selectDetail: ({ plan }) =>
    plan.loanAmount === 0
      ? 'No loan'
      : `Using ${formatNumber(plan.loanAmount)} · LTV ${formatPercent(plan.ltvPct, 0)}`,
  explain: explainMaxLoan,
  columnShare: LEFT_COLUMN_SHARE,
};

const INSTALMENT: LoanFigureDefinition = {
  selectLabel: () => 'Monthly instalment',
  selectAmount: ({ plan }) => Math.round(plan.monthlyInstalment),
  selectDetail: ({ plan }) => `Total interest ${formatNumber(plan.totalInterest)}`,
  explain: explainInstalment,
  columnShare: 1 - LEFT_COLUMN_SHARE,
};

interface FigurePartProps {
  figure: LoanFigureDefinition;
  columnWidth: number;
}

function Amount({ figure, columnWidth }: FigurePartProps) {
  const amount = usePlanSelector(figure.selectAmount);
  const fitScale = Math.min(1, columnWidth / (estimateMoneyWidthEm(amount) * TEXT_SIZES.display.fontSize));
  return (
    <Money
      amount={amount}
      size="display"
      weight="bold"
      color="summary-primary"
      signColor="summary-secondary"
      fitScale={fitScale}
      maxFontSizeMultiplier={1}
    />
  );
}

function Detail({ figure, columnWidth }: FigurePartProps) {
  const detail = usePlanSelector(figure.selectDetail);
  const fittedFontSize = columnWidth / (detail.length * DETAIL_CHARACTER_WIDTH_EM);
  return (
    <SummaryText
      maxFontSizeMultiplier={1}
      style={fittedFontSize < TEXT_SIZES.caption.fontSize && { fontSize: fittedFontSize }}
    >
      {detail}
    </SummaryText>
  );
}

function LoanFigure({ figure, isFolded }: { figure: LoanFigureDefinition; isFolded: boolean }) {
  const columnWidth = (useCardContentWidth() - COLUMN_GAP) * figure.columnShare;
  return (
    <ExplainedFigure explain={figure.explain} flexGrow={figure.columnShare}>
      <LiveText selectText={figure.selectLabel} />
      <Amount figure={figure} columnWidth={columnWidth} />
      {!isFolded && <Detail figure={figure} columnWidth={columnWidth} />}
    </ExplainedFigure>
  );
}

export function LoanFigures({ isFolded }: { isFolded: boolean }) {
  return (
    <View className="flex-row" style={{ gap: COLUMN_GAP }}>
      <LoanFigure figure={MAX_LOAN} isFolded={isFolded} />
      <LoanFigure figure={INSTALMENT} isFolded={isFolded} />
    </View>
  );
}
