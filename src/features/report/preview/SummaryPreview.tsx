import { View } from 'react-native';
import { StatusChip } from '../../../components/StatusChip';
import { Card, Divider } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Money } from '../../../ui/Money';
import { Text } from '../../../ui/Text';
import { MAX_COMPACT_FONT_SCALE, type ColorToken, type FontWeight, type TextSize } from '../../../ui/tokens';
import type { ReportFigure, ReportSummary } from '../model/report';

interface FigureValueProps {
  value: ReportFigure['value'];
  size: TextSize;
  weight: FontWeight;
  color: ColorToken;
  signColor: ColorToken;
}

function FigureValue({ value, signColor, ...textProps }: FigureValueProps) {
  return typeof value === 'number' ? (
    <Money
      amount={value}
      signColor={signColor}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      {...textProps}
    />
  ) : (
    <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} {...textProps}>
      {value}
    </Text>
  );
}

/** The lead figure has a row of its own. The others share a row if they fit. */
function MainFigure({ figure: { label, value, detail }, isLead }: { figure: ReportFigure; isLead: boolean }) {
  return (
    <View accessible role="group" className={isLead ? 'w-full' : 'max-w-full grow'}>
      <Text size="label" color="summary-secondary">
        {label}
      </Text>
      <FigureValue
        value={value}
        size={isLead ? 'display' : 'title'}
        weight="bold"
        color="summary-primary"
        signColor="summary-secondary"
      />
      <Text size="caption" color="summary-secondary">
        {detail}
      </Text>
    </View>
  );
}

function FigureRow({ figure: { label, value, detail, isPassed } }: { figure: ReportFigure }) {
  return (
    <View accessible role="group" className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>{label}</Text>
        <Text size="caption" color="secondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {detail}
        </Text>
      </View>
      <View className="items-end gap-0.5">
        <FigureValue value={value} size="body" weight="semibold" color="primary" signColor="secondary" />
        {isPassed !== undefined && (
          <Chip label={isPassed ? 'Pass' : 'Fail'} tone={isPassed ? 'success' : 'danger'} />
        )}
      </View>
    </View>
  );
}

export function SummaryPreview({ summary }: { summary: ReportSummary }) {
  const { status, headline, reasons, mainFigures, otherFigures } = summary;
  return (
    <>
      <View className="gap-3 rounded-card bg-summary p-4">
        <View className="flex-row">
          <StatusChip status={status} isOnSummary />
        </View>
        <View className="gap-0.5">
          <Text size="heading" weight="semibold" color="summary-primary">
            {headline}
          </Text>
          {reasons.length > 0 && <Text color="summary-primary">{reasons.join(' ')}</Text>}
        </View>
        <View className="h-px bg-summary-track" />
        <View className="flex-row flex-wrap gap-x-4 gap-y-3">
          {mainFigures.map((figure, index) => (
            <MainFigure key={figure.label} figure={figure} isLead={index === 0} />
          ))}
        </View>
      </View>
      <Card className="gap-2.5 p-4">
        {otherFigures.map((figure, index) => (
          <View key={figure.label} className="gap-2.5">
            {index > 0 && <Divider />}
            <FigureRow figure={figure} />
          </View>
        ))}
      </Card>
    </>
  );
}
