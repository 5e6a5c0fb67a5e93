import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { COLUMN_GAP } from './useColumnFit';

interface ComparisonRowProps {
  label: string;
  /** Each column's name and value, for a screen reader, which cannot see the pinned names. */
  spokenCells: string[];
  cells: ReactNode[];
}

/** The label has a line of its own, which leaves the whole width to the columns. */
export function ComparisonRow({ label, spokenCells, cells }: ComparisonRowProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spokenCells.join('; ')}`}
      className="gap-0.5 border-t border-border py-2.5"
    >
      <Text size="label" color="secondary" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
      <View className="flex-row" style={{ gap: COLUMN_GAP }}>
        {cells.map((cell, columnIndex) => (
          <View key={columnIndex} className="flex-1 items-start">
            {cell}
          </View>
        ))}
      </View>
    </View>
  );
}
