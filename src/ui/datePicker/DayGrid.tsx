import { View } from 'react-native';
import { formatDate } from '../../format/date';
import { Text } from '../Text';
import { getFirstWeekdayIndex, listDays } from './calendar';
import { PeriodGrid, type PeriodChoice } from './PeriodGrid';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** `month` is a period such as "2027-01". */
export function DayGrid({ month, ...choice }: PeriodChoice & { month: string }) {
  return (
    <>
      <View aria-hidden className="h-5 flex-row">
        {WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            size="caption"
            color="secondary"
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center"
          >
            {name}
          </Text>
        ))}
      </View>
      <PeriodGrid
        {...choice}
        cells={listDays(month).map((period, index) => ({
          period,
          label: String(index + 1),
          accessibilityLabel: formatDate(period),
        }))}
        columnCount={WEEKDAY_NAMES.length}
        rowHeight={44}
        firstColumnIndex={getFirstWeekdayIndex(month)}
      />
    </>
  );
}
