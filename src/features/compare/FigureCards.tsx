import { formatDifference, formatMoney } from '../../format/number';
import type { PlanState } from '../../storage';
import { Card } from '../../ui/Card';
import { estimateMoneyWidthEm, Money } from '../../ui/Money';
import { Text } from '../../ui/Text';
import { TEXT_SIZES } from '../../ui/tokens';
import { compareFigures, type FigureRow } from './compareFigures';
import { ComparisonRow } from './ComparisonRow';
import { useColumnFit, type ColumnFit } from './useColumnFit';

interface FigureCellProps {
  row: FigureRow;
  columnIndex: number;
  fit: ColumnFit;
}

/** An amount, above its difference from the first column. */
function FigureCell({ row: { amounts, isShortfall }, columnIndex, fit }: FigureCellProps) {
  const amount = amounts[columnIndex] ?? null;
  const fontSize = TEXT_SIZES.heading.fontSize * fit.fitScale;
  if (amount === null) {
    return (
      <Text
        size="heading"
        color="secondary"
        maxFontSizeMultiplier={fit.maxFontSizeMultiplier}
        style={{ fontSize }}
      >
        None
      </Text>
    );
  }
  const difference = isShortfall ? 0 : amount - (amounts[0] ?? amount);
  const isFailure = isShortfall && amount > 0;
  return (
    <>
      <Money
        amount={amount}
        size="heading"
        color={isFailure ? 'danger' : 'primary'}
        signColor={isFailure ? 'danger' : 'secondary'}
        fontSize={fontSize}
        maxFontSizeMultiplier={fit.maxFontSizeMultiplier}
      />
      {difference !== 0 && (
        <Text size="caption" color="secondary" isTabular maxFontSizeMultiplier={fit.maxFontSizeMultiplier}>
          {formatDifference(difference)}
        </Text>
      )}
    </>
  );
}

export function FigureCards({ states, names }: { states: PlanState[]; names: string[] }) {
  const groups = compareFigures(states);
  const allAmounts = groups.flatMap(({ rows }) => rows.flatMap(({ amounts }) => amounts));
  const largestAmount = Math.max(...allAmounts.map((amount) => amount ?? 0));
  const fit = useColumnFit(states.length, estimateMoneyWidthEm(largestAmount) * TEXT_SIZES.heading.fontSize);
  return groups.map(({ title, rows }) => (
    <Card key={title} className="px-4 pb-1">
      <Text role="heading" size="heading" weight="semibold" className="pb-2.5 pt-3.5">
        {title}
      </Text>
      {rows.map((row) => (
        <ComparisonRow
          key={row.label}
          label={row.label}
          spokenCells={row.amounts.map(
            (amount, columnIndex) =>
              `${names[columnIndex]}, ${amount === null ? 'none' : formatMoney(amount)}`,
          )}
          cells={row.amounts.map((_, columnIndex) => (
            <FigureCell key={columnIndex} row={row} columnIndex={columnIndex} fit={fit} />
          ))}
        />
      ))}
    </Card>
  ));
}
