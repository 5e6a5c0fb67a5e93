import { View } from 'react-native';
import { Card, Divider } from '../../ui/Card';
import { Text, type TextProps } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/tokens';
import { Footnotes } from './Footnotes';
import { describeTableRow, type Table, type TableGroup, type TableRow } from './table';
import { TableColumns, TableHeader } from './TableColumns';
import { useTableLayout, type TableLayout } from './useTableLayout';

const ROW_STYLES = {
  plain: { className: 'bg-transparent', weight: 'regular', color: 'primary' },
  total: { className: 'bg-muted', weight: 'semibold', color: 'primary' },
  danger: { className: 'bg-danger-subtle', weight: 'semibold', color: 'danger' },
} as const;

interface TablePartProps {
  table: Table;
  layout: TableLayout;
}

function Row({ row, table, layout }: TablePartProps & { row: TableRow }) {
  const { className, weight, color } = ROW_STYLES[row.emphasis ?? 'plain'];
  const { textSize, maxFontSizeMultiplier } = layout;
  const textProps: TextProps = { size: textSize, weight, color, maxFontSizeMultiplier };
  return (
    <View
      accessible
      role="group"
      aria-label={describeTableRow(row, table.cellHeadings)}
      className={`mx-2 rounded-[10px] px-2 py-1.5 ${className}`}
    >
      <TableColumns
        layout={layout}
        label={
          <>
            <Text {...textProps}>{row.label}</Text>
            {row.detail !== undefined && (
              <Text size="caption" color="secondary" maxFontSizeMultiplier={maxFontSizeMultiplier}>
                {row.detail}
              </Text>
            )}
          </>
        }
        cells={row.cells}
        cellProps={textProps}
      />
    </View>
  );
}

function Group({ group: { title, subtitle, rows }, ...partProps }: TablePartProps & { group: TableGroup }) {
  return (
    <View className="gap-0.5 pb-2">
      {title !== undefined && (
        <View className="flex-row flex-wrap items-baseline gap-x-2 px-4 pb-0.5 pt-2">
          <Text role="heading" weight="semibold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text size="label" color="secondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
        </View>
      )}
      {rows.map((row, index) => (
        <Row key={index} row={row} {...partProps} />
      ))}
    </View>
  );
}

export function TableGroups({ table, layout }: TablePartProps) {
  return (
    <View className="pt-1.5">
      {table.groups.map((group, index) => (
        <Group key={index} group={group} table={table} layout={layout} />
      ))}
    </View>
  );
}

export function TableCard({ title, table, note }: { title?: string; table: Table; note?: string }) {
  const layout = useTableLayout(table);
  return (
    <Card className="pt-1">
      {title !== undefined && (
        <Text role="heading" size="heading" weight="semibold" className="px-4 pt-3">
          {title}
        </Text>
      )}
      <TableHeader table={table} layout={layout} />
      <Divider className="mx-4" />
      <TableGroups table={table} layout={layout} />
      {note !== undefined && (
        <View className="pb-4">
          <Footnotes notes={[note]} />
        </View>
      )}
    </Card>
  );
}
