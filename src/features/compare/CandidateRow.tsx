import { View } from 'react-native';
import { describeProperty } from '../../components/labels';
import { formatTimestamp } from '../../format/date';
import { formatMoney } from '../../format/number';
import { Divider } from '../../ui/Card';
import { Money } from '../../ui/Money';
import { Text } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { describeCandidate, type Candidate } from './candidates';

interface CandidateRowProps {
  candidate: Candidate;
  /** Its column in the comparison, or -1 if it is not selected. */
  columnIndex: number;
  isFirst: boolean;
  isLast: boolean;
  onToggle: (candidate: Candidate) => void;
}

export function CandidateRow({ candidate, columnIndex, isFirst, isLast, onToggle }: CandidateRowProps) {
  const { name, input, updatedAt } = candidate;
  const isSelected = columnIndex >= 0;
  return (
    <View className={`bg-surface ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}>
      {!isFirst && <Divider className="ml-[54px]" />}
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${describeCandidate(candidate)}, ${describeProperty(input)}, ${formatMoney(input.property.price)}`}
        onPress={() => onToggle(candidate)}
        className="min-h-16 flex-row items-center gap-3 px-4 py-2.5"
      >
        <View
          className={`h-[26px] w-[26px] items-center justify-center rounded-full border-2 ${isSelected ? 'border-accent bg-accent' : 'border-secondary bg-transparent'}`}
        >
          {isSelected && (
            <Text size="label" weight="bold" color="inverse" maxFontSizeMultiplier={1}>
              {columnIndex + 1}
            </Text>
          )}
        </View>
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <Text size="label" color={updatedAt === null ? 'warning' : 'secondary'}>
            {updatedAt === null ? 'Unsaved changes' : formatTimestamp(updatedAt)}
          </Text>
        </View>
        <View className="items-end">
          <Money amount={input.property.price} maxFontSizeMultiplier={1.15} />
          <Text size="caption" color="secondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {describeProperty(input)}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}
