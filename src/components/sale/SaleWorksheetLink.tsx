import Calculator from 'lucide-react-native/icons/calculator';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { calculateSaleProceeds, getSaleWorksheetStatus, type SaleWorksheet } from '../../domain';
import { formatMoney } from '../../format/number';
import { useDraftSelector, usePlanSelector, type PlanState } from '../../storage';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TONES } from '../../ui/tones';
import { Touchable } from '../../ui/Touchable';

function describeLink(worksheet: SaleWorksheet | null, { input, ruleSet }: PlanState): string {
  if (!worksheet) return 'Selling a home? See what it frees up';
  const { deficit } = calculateSaleProceeds(worksheet, ruleSet);
  switch (getSaleWorksheetStatus(worksheet, input, ruleSet)) {
    case 'NO_PURCHASE_DATE':
      return 'Not finished, so not in your figures';
    case 'DEFICIT_ABOVE_CASH':
      return `Its ${formatMoney(deficit)} deficit is more than your cash, and is not in your figures`;
    case 'READY':
      return deficit > worksheet.deductedFromCash
        ? `${formatMoney(deficit - worksheet.deductedFromCash)} of deficit is not yet taken from your cash`
        : 'Doesn’t match the figures above';
    case 'APPLIED':
      return deficit > 0
        ? `Cash on hand is after its ${formatMoney(deficit)} deficit`
        : 'Matches the figures above';
  }
}

/** The way into the worksheet, which says whether the plan's inputs hold its result. */
export function SaleWorksheetLink({ onPress }: { onPress: () => void }) {
  const worksheet = useDraftSelector((draft) => draft.saleWorksheet);
  const description = usePlanSelector((state) => describeLink(worksheet, state));
  const isMismatched = usePlanSelector(
    ({ input, ruleSet }) =>
      worksheet !== null && getSaleWorksheetStatus(worksheet, input, ruleSet) !== 'APPLIED',
  );
  const { className, color } = TONES[isMismatched ? 'warning' : 'accent'];
  return (
    <Touchable
      aria-label={`Sale worksheet, ${description}`}
      onPress={onPress}
      className={`mb-1 min-h-14 flex-row items-center gap-2.5 rounded-[14px] py-2 pl-3 pr-2 ${className}`}
    >
      <Icon glyph={isMismatched ? CircleAlert : Calculator} color={color} />
      <View className="flex-1">
        <Text weight="semibold" color={color}>
          Sale worksheet
        </Text>
        <Text size="caption" color={color}>
          {description}
        </Text>
      </View>
      <Icon glyph={ChevronRight} size={18} color={color} />
    </Touchable>
  );
}
