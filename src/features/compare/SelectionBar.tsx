import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { describeCandidate, MIN_COMPARED_COUNT, type Candidate } from './candidates';

function describeAction(selectedCount: number): string {
  if (selectedCount >= MIN_COMPARED_COUNT) return `Compare ${selectedCount} profiles`;
  return selectedCount === 0 ? 'Compare' : 'Choose one more';
}

interface SelectionBarProps {
  selection: Candidate[];
  onRemove: (candidate: Candidate) => void;
  onDone: () => void;
}

/** Keeps the selection in view and removable, wherever its rows are in a long or filtered list. */
export function SelectionBar({ selection, onRemove, onDone }: SelectionBarProps) {
  return (
    <BottomBar>
      <View className="min-h-11 flex-row items-center justify-center gap-1.5">
        {selection.length === 0 && (
          <Text size="label" color="secondary">
            Choose two or three profiles
          </Text>
        )}
        {selection.map((candidate) => (
          <Touchable
            key={candidate.id}
            aria-label={`Remove ${describeCandidate(candidate)}`}
            onPress={() => onRemove(candidate)}
            className="min-h-11 max-w-[50%] flex-1 justify-center"
          >
            <View className="flex-row items-center gap-1 rounded-full bg-accent-subtle py-1.5 pl-3 pr-2">
              <Text
                size="label"
                weight="semibold"
                color="accent"
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                className="flex-1"
              >
                {candidate.updatedAt === null ? 'Unsaved' : candidate.name}
              </Text>
              <Icon glyph={X} size={14} color="accent" />
            </View>
          </Touchable>
        ))}
      </View>
      <Button
        label={describeAction(selection.length)}
        isDisabled={selection.length < MIN_COMPARED_COUNT}
        onPress={onDone}
      />
    </BottomBar>
  );
}
