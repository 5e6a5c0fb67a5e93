import { View } from 'react-native';
import { STATUS_LABELS } from '../../components/labels';
import { STATUS_TONES } from '../../components/StatusChip';
import type { AffordabilityStatus } from '../../domain';
import { Text } from '../../ui/Text';
import { describeCandidate, type Candidate } from './candidates';
import { COLUMN_GAP, useColumnFit } from './useColumnFit';

/** The width of "Not affordable" at the caption size. */
const STATUS_WIDTH = 88;

/** Pinned above the rows: each column's name and status. */
export function ColumnHeader({
  columns,
}: {
  columns: { candidate: Candidate; status: AffordabilityStatus }[];
}) {
  const { maxFontSizeMultiplier } = useColumnFit(columns.length, STATUS_WIDTH);
  const hasDraft = columns.some(({ candidate }) => candidate.updatedAt === null);
  return (
    <View className="mx-4 mb-3 flex-row rounded-card bg-summary px-4 py-3.5" style={{ gap: COLUMN_GAP }}>
      {columns.map(({ candidate, status }, columnIndex) => (
        <View
          key={candidate.id}
          accessible
          role="group"
          aria-label={`${describeCandidate(candidate)}, ${STATUS_LABELS[status]}`}
          className="flex-1 justify-between gap-1"
        >
          {columnIndex > 0 && (
            <View className="absolute inset-y-0 w-px bg-summary-track" style={{ left: -COLUMN_GAP * 0.75 }} />
          )}
          <View>
            <Text
              weight="semibold"
              color="summary-primary"
              numberOfLines={hasDraft ? 2 : 3}
              maxFontSizeMultiplier={maxFontSizeMultiplier}
            >
              {candidate.name}
            </Text>
            {hasDraft && (
              <Text size="caption" color="summary-secondary" maxFontSizeMultiplier={maxFontSizeMultiplier}>
                {candidate.updatedAt === null ? 'Unsaved' : 'Saved'}
              </Text>
            )}
          </View>
          <Text
            size="caption"
            weight="semibold"
            color={`summary-${STATUS_TONES[status]}`}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
          >
            {STATUS_LABELS[status]}
          </Text>
        </View>
      ))}
    </View>
  );
}
