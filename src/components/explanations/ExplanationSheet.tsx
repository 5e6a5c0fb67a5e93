import { View } from 'react-native';
import { Divider } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Money } from '../../ui/Money';
import { OverlayHeading } from '../../ui/overlay/OverlayHeading';
import { Sheet } from '../../ui/overlay/Sheet';
import { Text } from '../../ui/Text';
import type { TextSize } from '../../ui/tokens';
import type { Explanation, ExplanationRow } from './explanation';

function Figure({ value, size }: { value: number | string; size: TextSize }) {
  const weight = size === 'display' ? 'bold' : 'semibold';
  if (typeof value === 'number') return <Money amount={value} size={size} weight={weight} />;
  return (
    <Text size={size} weight={weight} isTabular>
      {value}
    </Text>
  );
}

function Row({ row: { label, value, detail, barFraction, badge, isTotal } }: { row: ExplanationRow }) {
  return (
    <View accessible className="gap-1">
      {isTotal && <Divider className="mb-2" />}
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text weight={isTotal || badge ? 'semibold' : 'regular'}>{label}</Text>
          {badge !== undefined && <Chip label={badge} tone="accent" />}
        </View>
        <Figure value={value} size="body" />
      </View>
      {barFraction !== undefined && (
        <View
          className={`my-0.5 h-2 min-w-1 rounded-[3px] ${badge ? 'bg-accent' : 'bg-neutral'}`}
          style={{ width: `${barFraction * 100}%` }}
        />
      )}
      {detail !== undefined && (
        <Text size="label" color="secondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

export function ExplanationHeading({ explanation: { title, value } }: { explanation: Explanation }) {
  return (
    <>
      <Text role="heading" size="label" color="secondary">
        {title}
      </Text>
      <Figure value={value} size="display" />
    </>
  );
}

export function ExplanationBody({ explanation: { summary, rows, notes } }: { explanation: Explanation }) {
  return (
    <>
      <Text color="secondary">{summary}</Text>
      {rows.map((row, index) => (
        <Row key={index} row={row} />
      ))}
      {notes.length > 0 && (
        <View className="gap-2 rounded-[14px] bg-muted p-3">
          {notes.map((note) => (
            <Text key={note} size="label">
              {note}
            </Text>
          ))}
        </View>
      )}
    </>
  );
}

export function ExplanationSheet({ explanation }: { explanation: Explanation }) {
  return (
    <Sheet
      accessibilityLabel={explanation.title}
      header={
        <>
          <OverlayHeading size="label" weight="regular" color="secondary">
            {explanation.title}
          </OverlayHeading>
          <Figure value={explanation.value} size="display" />
        </>
      }
    >
      <ExplanationBody explanation={explanation} />
    </Sheet>
  );
}
