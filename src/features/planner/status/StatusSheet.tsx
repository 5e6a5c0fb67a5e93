import { View } from 'react-native';
import { listSuggestions } from '../../../domain';
import { usePlanSelector, type PlanState } from '../../../storage';
import { Sheet } from '../../../ui/overlay/Sheet';
import { Text } from '../../../ui/Text';
import { describePriceLimit } from './describePriceLimit';
import { describeSuggestion } from './describeSuggestion';
import { EligibilitySheet } from './EligibilitySheet';
import { MaxPriceHeader } from './MaxPriceHeader';
import { SuggestionCard } from './SuggestionCard';
import { UndoBar } from './UndoBar';
import { useSuggestionHistory } from './useSuggestionHistory';

function AffordabilitySheet({ state: { input, ruleSet, plan, getMaxPrice } }: { state: PlanState }) {
  const { lastAppliedTitle, applySuggestion, undoSuggestion } = useSuggestionHistory(input);
  const current = { input, plan, maxPrice: getMaxPrice() };
  const priceLimit = describePriceLimit(current, ruleSet);
  const suggestions = listSuggestions(input, ruleSet);
  const isShort = plan.totalShortfall > 0;
  return (
    <Sheet
      accessibilityLabel="Status"
      header={
        <>
          <MaxPriceHeader current={current} />
          {lastAppliedTitle !== undefined && <UndoBar title={lastAppliedTitle} onUndo={undoSuggestion} />}
        </>
      }
    >
      <View accessible className="gap-1 rounded-[14px] bg-background p-3">
        <Text weight="semibold">{priceLimit.title}</Text>
        <Text size="label" color="secondary">
          {priceLimit.message}
        </Text>
      </View>
      {suggestions.length > 0 && (
        <View className="gap-2">
          <Text role="heading" size="heading" weight="semibold">
            {isShort ? 'What would help' : 'To afford more'}
          </Text>
          {suggestions.map((suggestion, index) => {
            const text = describeSuggestion(suggestion, current);
            return (
              <SuggestionCard
                key={suggestion.kind}
                text={text}
                isBest={isShort && index === 0}
                isSolution={isShort && suggestion.plan.totalShortfall === 0}
                onApply={() => applySuggestion(text.title, suggestion.input)}
              />
            );
          })}
        </View>
      )}
    </Sheet>
  );
}

/** Mounted only while it is open, and no slider can move behind it, so suggestions cost a drag nothing. */
export function StatusSheet() {
  const state = usePlanSelector((planState) => planState);
  const { eligibilityIssues } = state.plan.assessment;
  return eligibilityIssues.length > 0 ? (
    <EligibilitySheet issues={eligibilityIssues} />
  ) : (
    <AffordabilitySheet state={state} />
  );
}
