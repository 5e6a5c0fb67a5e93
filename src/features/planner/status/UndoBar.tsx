import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../../ui/tokens';

export function UndoBar({ title, onUndo }: { title: string; onUndo: () => void }) {
  return (
    <View className="mt-2 flex-row items-center gap-2 rounded-[14px] bg-accent-subtle pl-3">
      <Icon glyph={Check} size={16} />
      <Text
        size="label"
        weight="medium"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="flex-1 py-1"
      >
        {`Applied: ${title}`}
      </Text>
      <Button label="Undo" accessibilityLabel={`Undo: ${title}`} variant="plain" isCompact onPress={onUndo} />
    </View>
  );
}
