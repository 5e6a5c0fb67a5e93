import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { AmortisationYear } from '../../domain';
import { formatMoney } from '../../format/number';
import { useServices } from '../../services/ServicesContext';
import { Card } from '../../ui/Card';
import { Legend } from '../../ui/StackedBar';
import { Text } from '../../ui/Text';
import { calculateYearBars, type YearBar } from './yearBars';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** In points. A drag that passes it sideways moves the selection, and one that passes it vertically scrolls. */
const DRAG_THRESHOLD = 8;

function Bar({ bar, isSelected }: { bar: YearBar; isSelected: boolean }) {
  return (
    <View className="flex-1 items-center">
      <View className="h-32 w-full justify-end px-px">
        <View
          className={`mb-0.5 rounded-[3px] bg-secondary ${isSelected ? 'opacity-100' : 'opacity-30'}`}
          style={{ height: `${bar.interestHeightPct}%` }}
        />
        <View
          className={`rounded-[3px] bg-loan ${isSelected ? 'opacity-100' : 'opacity-60'}`}
          style={{ height: `${bar.principalHeightPct}%` }}
        />
      </View>
      <View className="mt-1.5 h-4 w-6">
        {bar.hasAxisLabel && (
          <Text size="caption" color="secondary" maxFontSizeMultiplier={1} className="text-center">
            {bar.yearNumber}
          </Text>
        )}
      </View>
    </View>
  );
}

function describeYear({ yearNumber, principal, interest, balance }: AmortisationYear): string {
  return `Year ${yearNumber}: principal ${formatMoney(principal)}, interest ${formatMoney(interest)}, ${formatMoney(balance)} owed`;
}

/** Principal and interest by year. A tap or a sideways drag selects a year. */
export function RepaymentChart({ years }: { years: AmortisationYear[] }) {
  const { haptics } = useServices();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [chartWidth, setChartWidth] = useState(1);
  // The tenure may have been shortened since the year was selected.
  const selectedIndex = Math.min(requestedIndex, years.length - 1);
  const year = years[selectedIndex];
  if (!year) return null;

  function selectYear(index: number) {
    if (index === selectedIndex || index < 0 || index >= years.length) return;
    haptics.playSelection();
    setRequestedIndex(index);
  }

  function selectTouchedYear({ x }: { x: number }) {
    const index = Math.floor((x / chartWidth) * years.length);
    selectYear(Math.max(0, Math.min(index, years.length - 1)));
  }

  function stepYear({ nativeEvent }: AccessibilityActionEvent) {
    selectYear(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectTouchedYear),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectTouchedYear),
  );

  return (
    <Card className="gap-1 p-4 pb-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text size="heading" weight="semibold">{`Year ${year.yearNumber}`}</Text>
        <Text size="label" color="secondary">{`${formatMoney(year.balance)} still owed`}</Text>
      </View>
      <Legend
        segments={[
          { label: 'Principal', amount: year.principal, color: 'loan' },
          { label: 'Interest', amount: year.interest, color: 'secondary' },
        ]}
      />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          // On iOS, `role="slider"` gives no adjustable trait, so VoiceOver could not step through the years.
          accessibilityRole="adjustable"
          aria-label="Principal and interest by year"
          aria-valuemin={1}
          aria-valuemax={years.length}
          aria-valuenow={year.yearNumber}
          aria-valuetext={describeYear(year)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepYear}
          onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
          className="flex-row pt-3"
        >
          {calculateYearBars(years).map((bar, index) => (
            <Bar key={bar.yearNumber} bar={bar} isSelected={index === selectedIndex} />
          ))}
        </View>
      </GestureDetector>
    </Card>
  );
}
