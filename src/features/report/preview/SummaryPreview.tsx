import { View } from 'react-native';
import { StatusChip } from '../../../components/StatusChip';
import { Card, Divider } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Money } from '../../../ui/Money';
import { Text } from '../../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../../ui/tokens';
import type { ReportFigure, ReportSummary } from '../model/report';

const FIGURE_STYLES = {
  main: { size: 'title', weight: 'bold', color: 'summary-primary', secondaryColor: 'summary-secondary' },
  other: { size: 'body', weight: 'semibold', color: 'primary', secondaryColor: 'secondary' },
} as const;

function FigureRow({ figure, variant }: { figure: ReportFigure; variant: keyof typeof FIGURE_STYLES }) {
  const { label, value, detail, isPassed } = figure;
  const { size, weight, color, secondaryColor } = FIGURE_STYLES[variant];
  const valueProps = { size, weight, color, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };
  return (
    <View accessible role="group" className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {label}
        </Text>
        <Text size="caption" color={secondaryColor} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {detail}
        </Text>
      </View>
      <View className="items-end gap-0.5">
        {typeof value === 'number' ? (
          <Money amount={value} signColor={secondaryColor} {...valueProps} />
        ) : (
          <Text {...valueProps}>{value}</Text>
        )}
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
        {mainFigures.map((figure) => (
          <FigureRow key={figure.label} figure={figure} variant="main" />
        ))}
      </View>
      <Card className="gap-2.5 p-4">
        {otherFigures.map((figure, index) => (
          <View key={figure.label} className="gap-2.5">
            {index > 0 && <Divider />}
            <FigureRow figure={figure} variant="other" />
          </View>
        ))}
      </Card>
    </>
  );
}
