import { View } from 'react-native';
import { formatNumber } from '../format/number';
import { Text } from './Text';
import type { ColorToken } from './tokens';
import { useColors } from './useColors';

export interface BarSegment {
  label: string;
  amount: number;
  color: ColorToken;
}

export function Legend({ segments }: { segments: BarSegment[] }) {
  const colors = useColors();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {segments.map(({ label, amount, color }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View className="h-2 w-2 rounded-[3px]" style={{ backgroundColor: colors[color] }} />
          <Text size="label" color="secondary">
            {`${label} `}
            <Text size="label" weight="medium" isTabular>
              {formatNumber(amount)}
            </Text>
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A bar in proportion to the segments' amounts, above their legend. A segment that rounds to 0 is left out. */
export function StackedBar({ segments }: { segments: BarSegment[] }) {
  const colors = useColors();
  const visibleSegments = segments.filter(({ amount }) => Math.round(amount) > 0);
  if (visibleSegments.length === 0) return null;
  return (
    <View className="gap-2">
      <View className="h-2 flex-row gap-0.5">
        {visibleSegments.map(({ label, amount, color }) => (
          <View
            key={label}
            className="min-w-1 basis-0 rounded-[3px]"
            style={{ flexGrow: amount, backgroundColor: colors[color] }}
          />
        ))}
      </View>
      <Legend segments={visibleSegments} />
    </View>
  );
}
