import { View } from 'react-native';
import {
  applySaleWorksheet,
  calculateSaleProceeds,
  getCashBeforeDeficit,
  getSaleWorksheetStatus,
  type SaleWorksheet,
} from '../../domain';
import { formatMoney } from '../../format/number';
import { useServices } from '../../services/ServicesContext';
import { usePlanSelector, useStorage, type PlanState } from '../../storage';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/tokens';

interface NextStep {
  message: string;
  isProblem?: boolean;
  buttonLabel: string;
}

function describeApplying(worksheet: SaleWorksheet, { input, ruleSet }: PlanState): NextStep {
  const { deficit } = calculateSaleProceeds(worksheet, ruleSet);
  const extraDeficit = deficit - worksheet.deductedFromCash;
  const { cash } = applySaleWorksheet(worksheet, input, ruleSet).input.funds;
  const cashChange = `Cash on hand goes from ${formatMoney(input.funds.cash)} to ${formatMoney(cash)}.`;
  if (extraDeficit > 0) {
    return {
      message: `The sale doesn’t cover its costs. ${cashChange}`,
      isProblem: true,
      buttonLabel: `Take ${formatMoney(extraDeficit)}${worksheet.deductedFromCash > 0 ? ' more' : ''} from cash`,
    };
  }
  return {
    message:
      extraDeficit < 0
        ? `${formatMoney(-extraDeficit)} taken earlier comes back. ${cashChange}`
        : 'Fills in Sale proceeds and CPF refund.',
    buttonLabel: 'Use in Planner',
  };
}

function describeNextStep(worksheet: SaleWorksheet, state: PlanState): NextStep {
  const { input, ruleSet } = state;
  const { deficit } = calculateSaleProceeds(worksheet, ruleSet);
  switch (getSaleWorksheetStatus(worksheet, input, ruleSet)) {
    case 'NO_PURCHASE_DATE':
      return { message: 'Choose the purchase date to finish.', buttonLabel: 'Use in Planner' };
    case 'DEFICIT_ABOVE_CASH':
      return {
        message: `The deficit is ${formatMoney(deficit - getCashBeforeDeficit(worksheet, input))} more than your cash. You can’t sell until you can pay it.`,
        isProblem: true,
        buttonLabel: 'Back to Planner',
      };
    case 'READY':
      return describeApplying(worksheet, state);
    case 'APPLIED':
      return {
        message:
          deficit > 0 ? 'The deficit is already taken from your cash.' : 'The Planner uses these figures.',
        buttonLabel: 'Done',
      };
  }
}

/** Says what using the result changes, or what prevents it. It sits below the sliders, so its height moves none. */
export function ApplyBar({ worksheet, onDone }: { worksheet: SaleWorksheet; onDone: () => void }) {
  const { draft } = useStorage();
  const { haptics } = useServices();
  const state = usePlanSelector((planState) => planState);
  const status = getSaleWorksheetStatus(worksheet, state.input, state.ruleSet);
  const { message, isProblem, buttonLabel } = describeNextStep(worksheet, state);

  function finishWorksheet() {
    if (status === 'READY') {
      draft.commitDraft({
        ...draft.getDraft(),
        ...applySaleWorksheet(worksheet, state.input, state.ruleSet),
      });
      haptics.playSuccess();
      showToast('success', 'Funds updated from the sale.');
    }
    onDone();
  }

  return (
    <BottomBar>
      <View className="min-h-12 justify-center py-1.5">
        <Text
          size="label"
          color={isProblem ? 'danger' : 'secondary'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="text-center"
        >
          {message}
        </Text>
      </View>
      <Button
        label={buttonLabel}
        variant={status === 'READY' ? 'primary' : 'secondary'}
        isDisabled={status === 'NO_PURCHASE_DATE'}
        onPress={finishWorksheet}
      />
    </BottomBar>
  );
}
