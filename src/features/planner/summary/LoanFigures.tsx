import { View } from 'react-native';
import { explainInstalment } from '../../../components/explanations/explainInstalment';
import { explainMaxLoan } from '../../../components/explanations/explainMaxLoan';
import type { LoanLimitKind } from '../../../domain';
import { formatNumber, formatPercent } from '../../../format/number';
import { usePlanSelector, type PlanState } from '../../../storage';
import { fitFontSize } from '../../../ui/fitFontSize';
import { estimateMoneyWidthEm, Money } from '../../../ui/Money';
import { useDragMinimum } from '../../../ui/slider/activeDrag';
import { useCardContentWidth } from '../../../ui/useCardContentWidth';
import { COLUMN_GAP, LEFT_COLUMN_SHARE } from './columns';
import { ExplainedFigure, type Explain } from './ExplainedFigure';
import { LiveString, SummaryText } from './SummaryText';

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
  /** The mean advance width of the detail's characters. */
  detailCharacterWidthEm: number;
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
  detailCharacterWidthEm: 0.54,
  explain: explainMaxLoan,
  columnShare: LEFT_COLUMN_SHARE,
};

const INSTALMENT: LoanFigureDefinition = {
  selectLabel: () => 'Monthly instalment',
  selectAmount: ({ plan }) => Math.round(plan.monthlyInstalment),
  selectDetail: ({ plan }) => `Total interest ${formatNumber(plan.totalInterest)}`,
  detailCharacterWidthEm: 0.49,
  explain: explainInstalment,
  columnShare: 1 - LEFT_COLUMN_SHARE,
};

const FIGURES = [MAX_LOAN, INSTALMENT];

interface FigurePartProps {
  figure: LoanFigureDefinition;
  /** Of both columns, without the gap. */
  rowWidth: number;
}

/** Both amounts have the size of the tighter one, so that they share a baseline. */
function fitAmountFontSize(state: PlanState, rowWidth: number): number {
  const widthsEm = FIGURES.map(
    ({ selectAmount, columnShare }) => estimateMoneyWidthEm(selectAmount(state)) / columnShare,
  );
  return fitFontSize('display', Math.max(...widthsEm), rowWidth);
}

function Amount({ figure, rowWidth }: FigurePartProps) {
  const fontSize = useDragMinimum(usePlanSelector((state) => fitAmountFontSize(state, rowWidth)));
  return (
    <Money
      amount={<LiveString select={(state) => formatNumber(figure.selectAmount(state))} />}
      size="display"
      weight="bold"
      color="summary-primary"
      signColor="summary-secondary"
      fontSize={fontSize}
      maxFontSizeMultiplier={1}
    />
  );
}

function Detail({ figure, rowWidth }: FigurePartProps) {
  const columnWidth = rowWidth * figure.columnShare;
  const fontSize = useDragMinimum(
    usePlanSelector((state) =>
      fitFontSize('caption', figure.selectDetail(state).length * figure.detailCharacterWidthEm, columnWidth),
    ),
  );
  return (
    <SummaryText maxFontSizeMultiplier={1} style={{ fontSize }}>
      <LiveString select={figure.selectDetail} />
    </SummaryText>
  );
}

function LoanFigure({ figure, isFolded }: { figure: LoanFigureDefinition; isFolded: boolean }) {
  const rowWidth = useCardContentWidth() - COLUMN_GAP;
  return (
    <ExplainedFigure explain={figure.explain} columnShare={figure.columnShare}>
      <SummaryText>
        <LiveString select={figure.selectLabel} />
      </SummaryText>
      <Amount figure={figure} rowWidth={rowWidth} />
      {!isFolded && <Detail figure={figure} rowWidth={rowWidth} />}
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
