import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { PeriodGrid, type PeriodChoice } from './PeriodGrid';

const PAGE_YEAR_COUNT = 20;
/** Pages are aligned so that the one with the current year ends this many years after it. */
const FUTURE_YEAR_COUNT = 3;

interface YearGridProps extends PeriodChoice {
  currentYear: number;
}

export function YearGrid({ currentYear, ...choice }: YearGridProps) {
  const minYear = Number(choice.range.min.slice(0, 4));
  const maxYear = Number(choice.range.max.slice(0, 4));
  const anchorYear = Math.min(currentYear + FUTURE_YEAR_COUNT, maxYear);
  const pageOffset = Math.floor((anchorYear - Number(choice.value ?? anchorYear)) / PAGE_YEAR_COUNT);
  const [firstYear, setFirstYear] = useState(
    Math.max(minYear, anchorYear + 1 - (pageOffset + 1) * PAGE_YEAR_COUNT),
  );
  const lastYear = firstYear + PAGE_YEAR_COUNT - 1;
  const years = Array.from({ length: PAGE_YEAR_COUNT }, (_, index) => String(firstYear + index));
  return (
    <>
      <View className="h-11 flex-row items-center">
        <View className="w-11">
          {firstYear > minYear && (
            <IconButton
              glyph={ChevronLeft}
              accessibilityLabel="Earlier years"
              onPress={() => setFirstYear(firstYear - PAGE_YEAR_COUNT)}
            />
          )}
        </View>
        <Text aria-live="polite" weight="semibold" className="flex-1 text-center">
          {`${firstYear} to ${lastYear}`}
        </Text>
        <View className="w-11">
          {lastYear < maxYear && (
            <IconButton
              glyph={ChevronRight}
              accessibilityLabel="Later years"
              onPress={() => setFirstYear(firstYear + PAGE_YEAR_COUNT)}
            />
          )}
        </View>
      </View>
      <PeriodGrid
        {...choice}
        cells={years.map((period) => ({ period, label: period }))}
        columnCount={4}
        rowHeight={48}
      />
    </>
  );
}
