import { View } from 'react-native';
import { explainMsr, explainTdsr } from '../../../components/explanations/explainRatios';
import { formatRatio } from '../../../format/number';
import type { PlanState } from '../../../storage';
import { Chip } from '../../../ui/Chip';
import { usePlanView } from '../usePlanView';
import { ExplainedFigure, type Explain } from './ExplainedFigure';
import { COLUMN_GAP, LOAN_COLUMN_SHARE } from './LoanFigures';
import { SummaryText } from './SummaryText';

/** Where the cap's marker sits on the bar, whatever the cap. */
const CAP_OFFSET_PCT = 70;

interface RatioView {
  text: string;
  isPassed: boolean;
  barWidthPct: number;
}

function createRatioView(ratioPct: number | null, cap: number, isPassed: boolean): RatioView {
  const shareOfCap = (ratioPct ?? 0) / (cap * 100);
  return {
    text: formatRatio(ratioPct),
    isPassed,
    barWidthPct: Math.min(100, Math.round(shareOfCap * CAP_OFFSET_PCT)),
  };
}

function selectTdsr({ plan, ruleSet }: PlanState): RatioView {
  return createRatioView(plan.tdsrPct, ruleSet.tdsrCap, plan.isTdsrPassed);
}

function selectMsr({ plan, ruleSet }: PlanState): RatioView | null {
  return plan.isMsrPassed === null ? null : createRatioView(plan.msrPct, ruleSet.msrCap, plan.isMsrPassed);
}

interface RatioFigureProps {
  label: string;
  /** null where the ratio does not apply. */
  selectView: (state: PlanState) => RatioView | null;
  explain: Explain;
  columnShare: number;
}

function RatioFigure({ label, selectView, explain, columnShare }: RatioFigureProps) {
  const ratio = usePlanView(selectView);
  const resultLabel = ratio?.isPassed ? 'Pass' : 'Fail';
  return (
    <ExplainedFigure
      accessibilityLabel={ratio ? `${label} ${ratio.text}, ${resultLabel}` : `${label} does not apply`}
      explain={explain}
      flexGrow={columnShare * 100}
    >
      <View className="h-6 flex-row items-center justify-between">
        <View className="flex-row items-baseline gap-1">
          <SummaryText maxFontSizeMultiplier={1}>{label}</SummaryText>
          {ratio && (
            <SummaryText
              size="body"
              weight="semibold"
              color="summary-primary"
              isTabular
              maxFontSizeMultiplier={1}
            >
              {ratio.text}
            </SummaryText>
          )}
        </View>
        {ratio ? (
          <Chip
            label={resultLabel}
            tone={ratio.isPassed ? 'summary-success' : 'summary-danger'}
            maxFontSizeMultiplier={1}
          />
        ) : (
          <SummaryText maxFontSizeMultiplier={1}>Does not apply</SummaryText>
        )}
      </View>
      <View className="mt-1 h-1 justify-center rounded-full bg-summary-track">
        {ratio && (
          <>
            <View
              className={`h-1 rounded-full ${ratio.isPassed ? 'bg-summary-accent' : 'bg-summary-danger'}`}
              style={{ width: `${ratio.barWidthPct}%` }}
            />
            <View
              className="absolute h-2.5 w-0.5 rounded-full bg-summary-primary"
              style={{ left: `${CAP_OFFSET_PCT}%` }}
            />
          </>
        )}
      </View>
    </ExplainedFigure>
  );
}

export function RatioFigures() {
  return (
    <View className="mt-1 flex-row" style={{ gap: COLUMN_GAP }}>
      <RatioFigure
        label="TDSR"
        selectView={selectTdsr}
        explain={explainTdsr}
        columnShare={LOAN_COLUMN_SHARE}
      />
      <RatioFigure
        label="MSR"
        selectView={selectMsr}
        explain={explainMsr}
        columnShare={1 - LOAN_COLUMN_SHARE}
      />
    </View>
  );
}
