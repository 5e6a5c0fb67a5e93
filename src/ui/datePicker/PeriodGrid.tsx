import { View } from 'react-native';
import { Text } from '../Text';
import { MAX_COMPACT_FONT_SCALE } from '../tokens';
import { Touchable } from '../Touchable';
import { isPeriodInRange, type DateRange } from './calendar';

export interface PeriodChoice {
  /** The cell whose period contains this one is marked. */
  value: string | null;
  range: DateRange;
  onSelect: (period: string) => void;
}

interface PeriodGridProps extends PeriodChoice {
  cells: { period: string; label: string; accessibilityLabel?: string }[];
  columnCount: number;
  rowHeight: number;
  /** The column of the first cell. */
  firstColumnIndex?: number;
}

export function PeriodGrid({
  cells,
  columnCount,
  rowHeight,
  firstColumnIndex = 0,
  value,
  range,
  onSelect,
}: PeriodGridProps) {
  // Rounded down, because seven widths of exactly 100/7% can add up to more than a row and wrap.
  const columnWidthPct = Math.floor(10_000 / columnCount) / 100;
  return (
    <View className="flex-row flex-wrap">
      {firstColumnIndex > 0 && <View style={{ width: `${columnWidthPct * firstColumnIndex}%` }} />}
      {cells.map(({ period, label, accessibilityLabel = label }) => {
        const isSelected = value?.startsWith(period) === true;
        const isDisabled = !isPeriodInRange(period, range);
        return (
          <Touchable
            key={period}
            role="radio"
            aria-label={accessibilityLabel}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(period)}
            className="p-0.5"
            style={{ width: `${columnWidthPct}%`, height: rowHeight }}
          >
            <View
              className={`grow items-center justify-center rounded-xl ${isSelected ? 'bg-accent' : 'bg-muted'}`}
              style={{ opacity: isDisabled ? 0.3 : 1 }}
            >
              <Text
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'inverse' : 'primary'}
                isTabular
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
