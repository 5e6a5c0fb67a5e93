import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { MONTH_NAMES } from '../../format/date';
import { useServices } from '../../services/ServicesContext';
import { Sheet, SheetTitle } from '../overlay/Sheet';
import { SegmentedControl } from '../SegmentedControl';
import { listMonths, type DateRange } from './calendar';
import { DayGrid } from './DayGrid';
import { PeriodGrid } from './PeriodGrid';
import { YearGrid } from './YearGrid';

type Step = 'year' | 'month' | 'day';

/** The height of every step, so that the sheet does not move between taps. */
const GRID_HEIGHT = 284;

function getMonthName(month: string): string {
  return MONTH_NAMES[Number(month.slice(5)) - 1] ?? '';
}

interface DatePickerSheetProps {
  label: string;
  value: string | null;
  today: string;
  range: DateRange;
  onChange: (value: string) => void;
}

/** Picks the year, then the month, then the day: three taps, and one more for each 20 years back. */
export function DatePickerSheet({ label, value, today, range, onChange }: DatePickerSheetProps) {
  const { haptics } = useServices();
  const [step, setStep] = useState<Step>('year');
  const [year, setYear] = useState(value?.slice(0, 4));
  const [month, setMonth] = useState(value?.slice(0, 7));

  function advanceToStep(nextStep: Step) {
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(`Choose the ${nextStep}`);
    setStep(nextStep);
  }

  function selectYear(selectedYear: string) {
    if (selectedYear !== year) setMonth(undefined);
    setYear(selectedYear);
    advanceToStep('month');
  }

  function selectMonth(selectedMonth: string) {
    setMonth(selectedMonth);
    advanceToStep('day');
  }

  return (
    <Sheet accessibilityLabel={label} closeLabel="Cancel" header={<SheetTitle title={label} />}>
      <SegmentedControl<Step>
        role="tab"
        accessibilityLabel="Part of the date"
        options={[
          { value: 'year', label: year ?? 'Year' },
          { value: 'month', label: month ? getMonthName(month) : 'Month', isDisabled: !year },
          { value: 'day', label: 'Day', isDisabled: !month },
        ]}
        value={step}
        onChange={setStep}
      />
      <View role="radiogroup" aria-label={`Choose the ${step}`} style={{ height: GRID_HEIGHT }}>
        {step === 'year' && (
          <YearGrid
            currentYear={Number(today.slice(0, 4))}
            value={year ?? null}
            range={range}
            onSelect={selectYear}
          />
        )}
        {step === 'month' && year && (
          <PeriodGrid
            cells={listMonths(year).map((period) => ({ period, label: getMonthName(period) }))}
            columnCount={3}
            rowHeight={GRID_HEIGHT / 4}
            value={month ?? null}
            range={range}
            onSelect={selectMonth}
          />
        )}
        {step === 'day' && month && <DayGrid month={month} value={value} range={range} onSelect={onChange} />}
      </View>
    </Sheet>
  );
}
