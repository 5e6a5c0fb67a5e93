import { INPUT_RANGES, type SaleProceeds } from '../../domain';
import { formatPercent } from '../../format/number';
import { Card } from '../../ui/Card';
import { DateField } from '../../ui/DateField';
import { Notice } from '../../ui/Notice';
import { SliderField } from '../../ui/slider/SliderField';
import { Text } from '../../ui/Text';
import type { WorksheetEditor } from './useWorksheetEditor';

const NUMBER_FIELDS = [
  {
    name: 'salePrice',
    label: 'Sale price',
    hint: 'What your current home sells for',
    unit: 'money',
    range: INPUT_RANGES.price,
  },
  {
    name: 'outstandingLoan',
    label: 'Outstanding loan',
    hint: 'What you still owe on it',
    unit: 'money',
    range: INPUT_RANGES.loanAmount,
  },
  {
    name: 'cpfUsedWithInterest',
    label: 'CPF used with interest',
    hint: 'All owners; see your CPF Home ownership page',
    unit: 'money',
    range: INPUT_RANGES.cpfAmount,
  },
  {
    name: 'agentFeePct',
    label: 'Agent fee',
    hint: 'Of the sale price, before GST',
    unit: 'percent',
    range: INPUT_RANGES.agentFeePct,
  },
  {
    name: 'legalFees',
    label: 'Legal fees',
    hint: 'For the sale only',
    unit: 'money',
    range: INPUT_RANGES.legalFees,
  },
] as const;

function describeSsd({ ssdTerms }: SaleProceeds): string {
  if (!ssdTerms) return 'The dates set the seller’s stamp duty';
  const { ratePct, ownershipYear } = ssdTerms;
  return `${ratePct > 0 ? formatPercent(ratePct) : 'No'} seller’s stamp duty: sold in year ${ownershipYear}`;
}

export function WorksheetFields({ editor, proceeds }: { editor: WorksheetEditor; proceeds: SaleProceeds }) {
  const { worksheet, startEdit, previewEdit, commitEdit, cancelEdit } = editor;
  return (
    <>
      <Card className="gap-1 p-4">
        <Text role="heading" size="heading" weight="semibold">
          The home you are selling
        </Text>
        <DateField
          label="Purchase date"
          hint="When you exercised the option to buy it"
          value={worksheet.purchaseDate}
          max={worksheet.saleDate}
          onChange={(purchaseDate) => commitEdit({ purchaseDate })}
        />
        <DateField
          label="Sale date"
          hint="When your buyer exercises the option"
          value={worksheet.saleDate}
          min={worksheet.purchaseDate ?? undefined}
          onChange={(saleDate) => commitEdit({ saleDate })}
        />
        <Notice tone={proceeds.ssd > 0 ? 'warning' : 'neutral'} message={describeSsd(proceeds)} />
      </Card>
      <Card className="px-4 py-2">
        {NUMBER_FIELDS.map(({ name, ...field }) => (
          <SliderField
            key={name}
            {...field}
            value={worksheet[name]}
            onEditStart={startEdit}
            onChange={(value) => previewEdit({ [name]: value })}
            onCommit={(value) => commitEdit({ [name]: value })}
            onCancel={cancelEdit}
          />
        ))}
      </Card>
    </>
  );
}
