import { View } from 'react-native';
import { explainCashNow, explainMinCash } from '../../../components/explanations/explainCash';
import { explainAbsd, explainBsd } from '../../../components/explanations/explainDuties';
import type { Plan } from '../../../domain';
import { formatNumber } from '../../../format/number';
import { usePlanSelector } from '../../../storage';
import { fitFontSize } from '../../../ui/fitFontSize';
import { estimateMoneyWidthEm, Money } from '../../../ui/Money';
import { useDragMinimum } from '../../../ui/slider/activeDrag';
import { useCardContentWidth } from '../../../ui/useCardContentWidth';
import { ExplainedFigure, type Explain } from './ExplainedFigure';
import { LiveString, SummaryText } from './SummaryText';

const COLUMN_GAP = 8;
/** Columns keep this width at least, so that ordinary figures do not move them. */
const MIN_COLUMN_WIDTH_EM = estimateMoneyWidthEm(99_999);

interface CashFigureDefinition {
  label: string;
  planKey: keyof Pick<Plan, 'bsd' | 'absd' | 'minCash' | 'cashRequiredNow'>;
  explain: Explain;
}

const FIGURES: CashFigureDefinition[] = [
  { label: 'BSD', planKey: 'bsd', explain: explainBsd },
  { label: 'ABSD', planKey: 'absd', explain: explainAbsd },
  { label: 'Min. cash', planKey: 'minCash', explain: explainMinCash },
  { label: 'Cash now', planKey: 'cashRequiredNow', explain: explainCashNow },
];

function estimateRowWidthEm(plan: Plan): number {
  return FIGURES.reduce(
    (sum, { planKey }) => sum + Math.max(MIN_COLUMN_WIDTH_EM, estimateMoneyWidthEm(plan[planKey])),
    0,
  );
}

function Amount({ planKey }: Pick<CashFigureDefinition, 'planKey'>) {
  const availableWidth = useCardContentWidth() - COLUMN_GAP * (FIGURES.length - 1);
  const fontSize = useDragMinimum(
    usePlanSelector(({ plan }) => fitFontSize('body', estimateRowWidthEm(plan), availableWidth)),
  );
  return (
    <Money
      amount={<LiveString select={({ plan }) => formatNumber(plan[planKey])} />}
      color="summary-primary"
      signColor="summary-secondary"
      fontSize={fontSize}
      maxFontSizeMultiplier={1}
      style={{ minWidth: MIN_COLUMN_WIDTH_EM * fontSize }}
    />
  );
}

export function CashFigures() {
  return (
    <View className="mt-1.5 flex-row border-t border-summary-track pt-1" style={{ gap: COLUMN_GAP }}>
      {FIGURES.map(({ label, planKey, explain }) => (
        <ExplainedFigure key={label} explain={explain}>
          <SummaryText maxFontSizeMultiplier={1}>{label}</SummaryText>
          <Amount planKey={planKey} />
        </ExplainedFigure>
      ))}
    </View>
  );
}
