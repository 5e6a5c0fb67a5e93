import { View } from 'react-native';
import { listSaleDeductions } from '../../components/sale/listSaleDeductions';
import type { SaleProceeds, SaleWorksheet } from '../../domain';
import { formatMoney } from '../../format/number';
import { Card, Divider } from '../../ui/Card';
import { Text } from '../../ui/Text';

function WorkingRow({
  label,
  amount,
  isTotal = false,
}: {
  label: string;
  amount: number;
  isTotal?: boolean;
}) {
  return (
    <View accessible className="flex-row gap-3">
      <Text
        weight={isTotal ? 'semibold' : 'regular'}
        color={isTotal ? 'primary' : 'secondary'}
        className="flex-1"
      >
        {label}
      </Text>
      <Text
        weight={isTotal ? 'semibold' : 'medium'}
        color={isTotal && amount < 0 ? 'danger' : 'primary'}
        isTabular
      >
        {formatMoney(amount)}
      </Text>
    </View>
  );
}

export function WorkingCard({ worksheet, proceeds }: { worksheet: SaleWorksheet; proceeds: SaleProceeds }) {
  const { netCash, deficit } = proceeds;
  return (
    <Card className="gap-2.5 p-4">
      <Text role="heading" size="heading" weight="semibold">
        How it adds up
      </Text>
      <WorkingRow label="Sale price" amount={worksheet.salePrice} />
      {listSaleDeductions(worksheet, proceeds).map(({ label, amount }, index) => (
        <WorkingRow key={index} label={label} amount={-amount} />
      ))}
      <Divider />
      <WorkingRow label={deficit > 0 ? 'Deficit' : 'Net cash'} amount={netCash - deficit} isTotal />
      <Text size="caption" color="secondary">
        The CPF refund is at most what is left after the loan, if you sell at market value.
      </Text>
    </Card>
  );
}
