import { View } from 'react-native';
import { explainCashNow, explainMinCash } from '../../../components/explanations/explainCash';
import { explainAbsd, explainBsd } from '../../../components/explanations/explainDuties';
import type { Plan } from '../../../domain';
import { usePlanSelector } from '../../../storage';
import { estimateMoneyWidthEm, Money } from '../../../ui/Money';
import { TEXT_SIZES } from '../../../ui/tokens';
import { useCardContentWidth } from '../../../ui/useCardContentWidth';
import { usePlanView } from '../usePlanView';
import { ExplainedFigure, type Explain } from './ExplainedFigure';
import { SummaryText } from './SummaryText';

const COLUMN_GAP = 8;
/** Columns keep the width of this amount at least, so that ordinary figures do not move them. */
const MIN_COLUMN_AMOUNT = 99_999;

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

function Amount({ planKey, fitScale }: { planKey: CashFigureDefinition['planKey']; fitScale: number }) {
  const amount = usePlanSelector(({ plan }) => Math.round(plan[planKey]));
  return (
    <Money
      amount={amount}
      color="summary-primary"
      signColor="summary-secondary"
      fitScale={fitScale}
      maxFontSizeMultiplier={1}
    />
  );
}

function CashFigure({
  figure,
  widthEm,
  fitScale,
}: {
  figure: CashFigureDefinition;
  widthEm?: number;
  fitScale: number;
}) {
  return (
    <ExplainedFigure explain={figure.explain} flexGrow={widthEm}>
      <SummaryText>{figure.label}</SummaryText>
      <Amount planKey={figure.planKey} fitScale={fitScale} />
    </ExplainedFigure>
  );
}

export function CashFigures() {
  const widthsEm = usePlanView(({ plan }) =>
    FIGURES.map(({ planKey }) => estimateMoneyWidthEm(Math.max(MIN_COLUMN_AMOUNT, plan[planKey]))),
  );
  const availableWidth = useCardContentWidth() - COLUMN_GAP * (FIGURES.length - 1);
  const requiredWidth = widthsEm.reduce((sum, widthEm) => sum + widthEm, 0) * TEXT_SIZES.body.fontSize;
  const fitScale = Math.min(1, availableWidth / requiredWidth);
  return (
    <View className="mt-1.5 flex-row border-t border-summary-track pt-1" style={{ gap: COLUMN_GAP }}>
      {FIGURES.map((figure, index) => (
        <CashFigure key={figure.label} figure={figure} widthEm={widthsEm[index]} fitScale={fitScale} />
      ))}
    </View>
  );
}
