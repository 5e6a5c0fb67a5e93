import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';
import type { RuleChange } from '../../../components/rules/listRuleChanges';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import type { RuleEditor } from './useRuleEditor';

interface BuiltInValueProps {
  change: RuleChange;
  text: string;
  /** Lines below `text`, for a whole table. */
  detail?: string;
  editor: RuleEditor;
}

/** Marks a change with its built-in value. A tap restores that value. */
export function BuiltInValue({ change, text, detail, editor }: BuiltInValueProps) {
  const { label, builtInText, restoreBuiltIn } = change;
  return (
    <Touchable
      aria-label={`Restore ${label} to ${builtInText}`}
      onPress={() => editor.applyEdit('The built-in value', restoreBuiltIn)}
      className="min-h-11 justify-center"
    >
      <View className="gap-1 rounded-xl bg-muted px-3 py-2">
        <View className="flex-row items-center gap-1.5">
          <Text size="label" weight="medium" className="flex-1">
            {text}
          </Text>
          <Icon glyph={RotateCcw} size={14} color="accent" />
          <Text size="label" weight="semibold" color="accent">
            Restore
          </Text>
        </View>
        {detail !== undefined && (
          <Text size="label" color="secondary">
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
