import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RuleDateFooter } from '../../components/RuleDateFooter';
import { Footnotes } from '../../components/schedule/Footnotes';
import type { Table } from '../../components/schedule/table';
import { TableHeader } from '../../components/schedule/TableColumns';
import type { TableLayout } from '../../components/schedule/useTableLayout';
import { Divider } from '../../ui/Card';

const STICKY_CHILD_INDEXES = [1];

interface TableScrollViewProps {
  /** The cards above the table. */
  introduction: ReactNode;
  table: Table;
  layout: TableLayout;
  /** The table's rows. */
  children: ReactNode;
  notes: string[];
}

/** A tab that ends in a long table, whose column headings stay in view. */
export function TableScrollView({ introduction, table, layout, children, notes }: TableScrollViewProps) {
  return (
    <ScrollView stickyHeaderIndices={STICKY_CHILD_INDEXES} contentContainerClassName="px-4 pb-4">
      <View className={introduction ? 'gap-3 pb-3' : 'pb-0'}>{introduction}</View>
      <View>
        {/* Covers the rows that scroll behind the rounded corners. */}
        <View className="bg-background">
          <View className="rounded-t-card bg-surface pt-1">
            <TableHeader table={table} layout={layout} />
            <Divider className="mx-4" />
          </View>
        </View>
      </View>
      <View className="rounded-b-card bg-surface">{children}</View>
      <View className="gap-3 pt-3">
        <Footnotes notes={notes} />
        <RuleDateFooter />
      </View>
    </ScrollView>
  );
}
