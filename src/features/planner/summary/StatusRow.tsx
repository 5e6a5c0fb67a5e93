import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { STATUS_LABELS } from '../../../components/labels';
import { StatusChip } from '../../../components/StatusChip';
import { formatMoney } from '../../../format/number';
import { usePlanSelector, type PlanState } from '../../../storage';
import { Icon } from '../../../ui/Icon';
import { useOpenOverlay } from '../../../ui/overlay/OverlayContext';
import { useSettledValue } from '../../../ui/slider/activeDrag';
import { Touchable } from '../../../ui/Touchable';
import { StatusSheet } from '../status/StatusSheet';
import { LiveString, SummaryText } from './SummaryText';

function describeNextStep({ plan, getMaxPrice }: PlanState): string {
  if (plan.affordabilityStatus === 'NOT_ELIGIBLE') return 'See why';
  if (plan.affordabilityStatus === 'NOT_AFFORDABLE') {
    const shortfall = formatMoney(plan.totalShortfall);
    // With a cut top-up, added cash goes to the top-up first, so the text must not ask for that amount.
    return plan.assessment.cpf.isTopUpCut ? `${shortfall} short` : `Need ${shortfall} more`;
  }
  return `Up to ${formatMoney(getMaxPrice() ?? plan.price)}`;
}

function describeStatus(state: PlanState): string {
  return `${STATUS_LABELS[state.plan.affordabilityStatus]}, ${describeNextStep(state)}`;
}

function LiveStatusChip() {
  const status = usePlanSelector(({ plan }) => plan.affordabilityStatus);
  return <StatusChip status={status} isOnSummary maxFontSizeMultiplier={1} />;
}

export function StatusRow() {
  const openOverlay = useOpenOverlay();
  const accessibilityLabel = useSettledValue(usePlanSelector(describeStatus));
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint="Shows the highest price and what would help"
      onPress={() => openOverlay(() => <StatusSheet />)}
      className="h-11 flex-row items-center justify-between"
    >
      <LiveStatusChip />
      <View className="-mr-1.5 shrink flex-row items-center">
        <SummaryText
          size="label"
          weight="semibold"
          color="summary-accent"
          maxFontSizeMultiplier={1}
          className="shrink"
        >
          <LiveString select={describeNextStep} />
        </SummaryText>
        <Icon glyph={ChevronRight} size={16} color="summary-accent" />
      </View>
    </Touchable>
  );
}
