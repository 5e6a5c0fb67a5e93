import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type TextProps } from '../../ui/Text';
import type { Table } from './table';
import type { TableLayout } from './useTableLayout';

interface TableColumnsProps {
  layout: TableLayout;
  label: ReactNode;
  cells: string[];
  cellProps?: TextProps;
}

/** The content of one row, aligned with every other row of the same `layout`. */
export function TableColumns({ layout, label, cells, cellProps }: TableColumnsProps) {
  return (
    <View className="flex-row items-center">
      <View className="shrink grow" style={{ flexBasis: layout.labelWidth }}>
        {label}
      </View>
      {cells.map((cell, index) => (
        <Text
          key={index}
          size={layout.textSize}
          isTabular
          numberOfLines={1}
          maxFontSizeMultiplier={layout.maxFontSizeMultiplier}
          className="shrink-0 grow text-right"
          style={{ flexBasis: layout.cellWidths[index] }}
          {...cellProps}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

/** Hidden from a screen reader, because each row's label repeats the headings. */
export function TableHeader({ table, layout }: { table: Table; layout: TableLayout }) {
  const textProps: TextProps = {
    size: 'caption',
    weight: 'medium',
    color: 'secondary',
    maxFontSizeMultiplier: layout.maxFontSizeMultiplier,
  };
  return (
    <View aria-hidden className="px-4 py-2.5">
      <TableColumns
        layout={layout}
        label={<Text {...textProps}>{table.labelHeading}</Text>}
        cells={table.cellHeadings}
        cellProps={textProps}
      />
    </View>
  );
}
