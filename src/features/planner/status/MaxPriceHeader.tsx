import { View } from 'react-native';
import { StatusChip } from '../../../components/StatusChip';
import type { Outcome, Plan } from '../../../domain';
import { formatMoney } from '../../../format/number';
import { Money } from '../../../ui/Money';
import { OverlayHeading } from '../../../ui/overlay/OverlayHeading';
import { Text } from '../../../ui/Text';

/** The header is pinned, so its text grows less than the rest. */
const MAX_HEADER_FONT_SCALE = 1.1;

function describeCurrentPrice({ price, totalShortfall }: Plan): string {
  const priceText = `at ${formatMoney(price)}`;
  return totalShortfall > 0 ? `${priceText},\nshort by ${formatMoney(totalShortfall)}` : priceText;
}

export function MaxPriceHeader({ current: { plan, maxPrice } }: { current: Outcome }) {
  return (
    <>
      <OverlayHeading
        size="label"
        weight="regular"
        color="secondary"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        Highest price you can afford
      </OverlayHeading>
      {maxPrice === null ? (
        <Text size="display" weight="bold" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          None yet
        </Text>
      ) : (
        <Money amount={maxPrice} size="display" weight="bold" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} />
      )}
      <View accessible className="mt-1.5 flex-row items-center gap-2">
        <StatusChip status={plan.affordabilityStatus} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} />
        <Text size="label" weight="medium" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} className="flex-1">
          {describeCurrentPrice(plan)}
        </Text>
      </View>
    </>
  );
}
