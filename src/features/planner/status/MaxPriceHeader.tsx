import { View } from 'react-native';
import { StatusChip } from '../../../components/StatusChip';
import type { Outcome } from '../../../domain';
import { formatMoney } from '../../../format/number';
import { Money } from '../../../ui/Money';
import { Text } from '../../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../../ui/tokens';

function describeMargin({ plan, maxPrice }: Outcome): string {
  const priceText = formatMoney(plan.price);
  if (plan.totalShortfall > 0) return `At ${priceText} you are ${formatMoney(plan.totalShortfall)} short`;
  const margin = (maxPrice ?? 0) - plan.price;
  return margin > 0
    ? `${formatMoney(margin)} above your price of ${priceText}`
    : 'Your price is at the limit';
}

export function MaxPriceHeader({ current }: { current: Outcome }) {
  const { plan, maxPrice } = current;
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Text
          role="heading"
          size="label"
          color="secondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="flex-1"
        >
          Highest price
        </Text>
        <StatusChip status={plan.affordabilityStatus} />
      </View>
      {maxPrice === null ? (
        <Text size="display" weight="bold" maxFontSizeMultiplier={1}>
          None yet
        </Text>
      ) : (
        <Money amount={maxPrice} size="display" weight="bold" maxFontSizeMultiplier={1.15} />
      )}
      <Text
        size="label"
        weight="medium"
        color={plan.totalShortfall > 0 ? 'danger' : 'secondary'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {describeMargin(current)}
      </Text>
    </>
  );
}
