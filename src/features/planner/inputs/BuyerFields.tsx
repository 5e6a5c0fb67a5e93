import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { View } from 'react-native';
import { BUYER_FIELDS, HOUSEHOLD_FIELDS } from '../../../components/inputs/buyerFields';
import { addBuyer, MAX_BUYER_COUNT, removeBuyer } from '../../../domain';
import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { useDialogs } from '../../../ui/overlay/useDialogs';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { useInputEditor } from '../useInputEditor';
import { FieldList } from './FieldList';
import { useSelectedBuyer } from './useSelectedBuyer';

/** Above this count the tabs show only their numbers. */
const MAX_NAMED_TAB_COUNT = 2;

export function BuyerFields() {
  const { buyerCount, buyerIndex, selectBuyer } = useSelectedBuyer();
  const { applyEdit } = useInputEditor();
  const { askConfirmation } = useDialogs();

  function addAndSelectBuyer() {
    applyEdit(({ input }) => addBuyer(input));
    selectBuyer(buyerCount);
  }

  async function removeSelectedBuyer() {
    const isConfirmed = await askConfirmation({
      title: `Remove buyer ${buyerIndex + 1}?`,
      message: 'Their age, income and debts will be taken out of this plan.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) applyEdit(({ input }) => removeBuyer(input, buyerIndex));
  }

  const tabs = Array.from({ length: buyerCount }, (_, index) => ({
    value: index,
    label: buyerCount > MAX_NAMED_TAB_COUNT ? `${index + 1}` : `Buyer ${index + 1}`,
    accessibilityLabel: `Buyer ${index + 1}`,
  }));

  return (
    <>
      <View className="-mr-2 flex-row items-center">
        {buyerCount === 1 ? (
          <>
            <Text size="label" weight="medium" color="secondary" className="flex-1">
              One buyer
            </Text>
            <Button
              label="Add a buyer"
              variant="plain"
              glyph={UserRoundPlus}
              isCompact
              onPress={addAndSelectBuyer}
              className="-mr-1.5"
            />
          </>
        ) : (
          <>
            <View className="mr-1 flex-1">
              <SegmentedControl
                role="tab"
                accessibilityLabel="Buyers"
                options={tabs}
                value={buyerIndex}
                onChange={selectBuyer}
              />
            </View>
            <IconButton
              glyph={UserRoundMinus}
              accessibilityLabel={`Remove buyer ${buyerIndex + 1}`}
              onPress={removeSelectedBuyer}
            />
            {buyerCount < MAX_BUYER_COUNT && (
              <IconButton
                glyph={UserRoundPlus}
                accessibilityLabel="Add a buyer"
                onPress={addAndSelectBuyer}
              />
            )}
          </>
        )}
      </View>
      <Divider className={buyerCount === 1 ? 'mb-1' : 'mb-1 mt-3'} />
      <FieldList title="the household" fields={HOUSEHOLD_FIELDS} />
      <FieldList key={buyerIndex} title="Buyers" fields={BUYER_FIELDS} buyerIndex={buyerIndex} />
    </>
  );
}
