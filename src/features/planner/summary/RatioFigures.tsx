import { View } from 'react-native';
import { explainMsr, explainTdsr } from '../../../components/explanations/explainRatios';
import { formatRatio } from '../../../format/number';
import { usePlanSelector } from '../../../storage';
import { Chip } from '../../../ui/Chip';
import { COLUMN_GAP, LEFT_COLUMN_SHARE } from './columns';
import { ExplainedFigure, type Explain } from './ExplainedFigure';
import { LiveString, SummaryText } from './SummaryText';

/** Where the cap's marker sits on the bar, whatever the cap. */
const CAP_FRACTION = 0.7;

interface RatioDefinition {
  label: string;
  ratioKey: 'tdsrPct' | 'msrPct';
  resultKey: 'isTdsrPassed' | 'isMsrPassed';
  capKey: 'tdsrCap' | 'msrCap';
  explain: Explain;
}

const TDSR: RatioDefinition = {
  label: 'TDSR',
  ratioKey: 'tdsrPct',
  resultKey: 'isTdsrPassed',
  capKey: 'tdsrCap',
  explain: explainTdsr,
};
const MSR: RatioDefinition = {
  label: 'MSR',
  ratioKey: 'msrPct',
  resultKey: 'isMsrPassed',
  capKey: 'msrCap',
  explain: explainMsr,
};

function BarFill({ ratio: { ratioKey, capKey }, isPassed }: { ratio: RatioDefinition; isPassed: boolean }) {
  const fraction = usePlanSelector(({ plan, ruleSet }) =>
    Math.min(1, ((plan[ratioKey] ?? 0) / 100 / ruleSet[capKey]) * CAP_FRACTION),
  );
  return (
    <View
      className={`h-1 rounded-full ${isPassed ? 'bg-summary-accent' : 'bg-summary-danger'}`}
      style={{ width: `${fraction * 100}%` }}
    />
  );
}

function RatioFigure({ ratio, columnShare }: { ratio: RatioDefinition; columnShare: number }) {
  const isPassed = usePlanSelector(({ plan }) => plan[ratio.resultKey]);
  const isApplicable = isPassed !== null;
  return (
    <ExplainedFigure explain={ratio.explain} columnShare={columnShare}>
      <View className="h-6 flex-row items-center justify-between">
        <View className="flex-row items-baseline gap-1">
          <SummaryText maxFontSizeMultiplier={1}>{ratio.label}</SummaryText>
          {isApplicable && (
            <SummaryText
              size="body"
              weight="semibold"
              color="summary-primary"
              isTabular
              maxFontSizeMultiplier={1}
            >
              <LiveString select={({ plan }) => formatRatio(plan[ratio.ratioKey])} />
            </SummaryText>
          )}
        </View>
        {isApplicable ? (
          <Chip
            label={isPassed ? 'Pass' : 'Fail'}
            tone={isPassed ? 'summary-success' : 'summary-danger'}
            maxFontSizeMultiplier={1}
          />
        ) : (
          <SummaryText maxFontSizeMultiplier={1}>Does not apply</SummaryText>
        )}
      </View>
      <View className="mt-1 justify-center">
        <View className="h-1 rounded-full bg-summary-track">
          {isApplicable && <BarFill ratio={ratio} isPassed={isPassed} />}
        </View>
        {isApplicable && (
          <View
            className="absolute h-2.5 w-0.5 rounded-full bg-summary-primary"
            style={{ left: `${CAP_FRACTION * 100}%` }}
          />
        )}
      </View>
    </ExplainedFigure>
  );
}

export function RatioFigures() {
  return (
    <View className="mt-1 flex-row" style={{ gap: COLUMN_GAP }}>
      <RatioFigure ratio={TDSR} columnShare={LEFT_COLUMN_SHARE} />
      <RatioFigure ratio={MSR} columnShare={1 - LEFT_COLUMN_SHARE} />
    </View>
  );
}
