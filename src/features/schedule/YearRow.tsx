import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { describeRepaymentPeriod } from '../../components/schedule/describeInstalments';
import { describeTableRow, type Table, type TableRow } from '../../components/schedule/table';
import { TableColumns } from '../../components/schedule/TableColumns';
import type { TableLayout } from '../../components/schedule/useTableLayout';
import type { AmortisationYear } from '../../domain';
import { Divider } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text, type TextProps } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface RowProps {
  table: Table;
  layout: TableLayout;
}

function MonthRow({ row, table, layout }: RowProps & { row: TableRow }) {
  const textProps: TextProps = { size: 'label', maxFontSizeMultiplier: layout.maxFontSizeMultiplier };
  return (
    <View
      accessible
      role="group"
      aria-label={describeTableRow(row, table.cellHeadings)}
      className="px-2 py-1.5"
    >
      <TableColumns
        layout={layout}
        label={
          <Text {...textProps} color="secondary" numberOfLines={1}>
            {row.label}
          </Text>
        }
        cells={row.cells}
        cellProps={textProps}
      />
    </View>
  );
}

/** A year of repayments, which opens into its months. */
export function YearRow({ year, table, layout }: RowProps & { year: AmortisationYear }) {
  const [isOpen, setIsOpen] = useState(false);
  const row = describeRepaymentPeriod(`Year ${year.yearNumber}`, year);
  const textProps: TextProps = {
    size: layout.textSize,
    weight: isOpen ? 'semibold' : 'regular',
    maxFontSizeMultiplier: layout.maxFontSizeMultiplier,
  };
  return (
    <>
      {year.yearNumber > 1 && <Divider className="mx-4" />}
      <Touchable
        aria-label={describeTableRow(row, table.cellHeadings)}
        aria-expanded={isOpen}
        accessibilityHint="Shows each month"
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-11 justify-center px-4"
      >
        <TableColumns
          layout={layout}
          label={
            <View className="-ml-1 flex-row items-center gap-1">
              <Icon glyph={isOpen ? ChevronDown : ChevronRight} size={16} color="accent" />
              <Text {...textProps}>{year.yearNumber}</Text>
            </View>
          }
          cells={row.cells}
          cellProps={textProps}
        />
      </Touchable>
      {isOpen && (
        <View className="mx-2 mb-2 rounded-[14px] bg-muted py-1">
          {year.months.map((month, index) => (
            <MonthRow
              key={month.monthNumber}
              row={describeRepaymentPeriod(`Month ${index + 1}`, month)}
              table={table}
              layout={layout}
            />
          ))}
        </View>
      )}
    </>
  );
}
