import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RuleTable } from '../../../components/rules/rule';

interface RuleColumnsProps {
  table?: RuleTable;
  /** The first takes the spare width; the others line up at the right. */
  cells: ReactNode[];
  action?: ReactNode;
}

/** The layout that a table's heading and its rows share. */
export function RuleColumns({ table, cells: [firstCell, ...valueCells], action }: RuleColumnsProps) {
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1 items-start">{firstCell}</View>
      {valueCells.map((cell, columnIndex) => (
        <View key={columnIndex} className="min-w-20 items-end">
          {cell}
        </View>
      ))}
      {table?.addition && <View className="-mr-3 w-11">{action}</View>}
    </View>
  );
}
