import { revertSaleWorksheet, type Funds, type SaleWorksheet } from '../../domain';
import { formatMoney } from '../../format/number';
import { useStorage } from '../../storage';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/overlay/useDialogs';

function describeClearing(funds: Funds, clearedFunds: Funds): string {
  const sentences = ['Its entries are deleted.'];
  if (
    funds.saleProceeds + funds.cpfRefundFromSale >
    clearedFunds.saleProceeds + clearedFunds.cpfRefundFromSale
  ) {
    sentences.push('Sale proceeds and CPF refund go back to S$0.');
  }
  if (clearedFunds.cash > funds.cash) {
    sentences.push(`${formatMoney(clearedFunds.cash - funds.cash)} returns to Cash on hand.`);
  }
  return sentences.join(' ');
}

export function ClearButton({ worksheet }: { worksheet: SaleWorksheet }) {
  const storage = useStorage();
  const { askConfirmation } = useDialogs();

  async function clearWorksheet() {
    const { input, ruleSet } = storage.getPlanState();
    const clearedInput = revertSaleWorksheet(worksheet, input, ruleSet);
    const isConfirmed = await askConfirmation({
      title: 'Clear this worksheet?',
      message: describeClearing(input.funds, clearedInput.funds),
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) {
      storage.draft.commitDraft({ ...storage.draft.getDraft(), input: clearedInput, saleWorksheet: null });
    }
  }

  return (
    <Button
      label="Clear"
      accessibilityLabel="Clear worksheet"
      variant="plain"
      isCompact
      onPress={clearWorksheet}
    />
  );
}
