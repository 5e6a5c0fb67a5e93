import { View } from 'react-native';
import { splitChangeText, type RuleChange } from '../../../components/rules/listRuleChanges';
import { Sheet, SheetTitle } from '../../../ui/overlay/Sheet';
import { Text } from '../../../ui/Text';

const TITLE = 'Edited rules';

function ValueTile({ label, text, isCurrent }: { label: string; text: string; isCurrent: boolean }) {
  const color = isCurrent ? 'warning' : 'secondary';
  const lines = splitChangeText(text);
  const widthClassName = lines.length > 1 ? 'w-full' : 'grow basis-2/5';
  return (
    <View
      className={`${widthClassName} rounded-[14px] px-3 py-2 ${isCurrent ? 'bg-warning-subtle' : 'bg-muted'}`}
    >
      <Text size="caption" color={color}>
        {label}
      </Text>
      <Text size="label" weight="semibold" color={isCurrent ? color : 'primary'}>
        {lines.join('\n')}
      </Text>
    </View>
  );
}

export function RuleChangesSheet({ changes }: { changes: RuleChange[] }) {
  return (
    <Sheet accessibilityLabel={TITLE} header={<SheetTitle title={TITLE} />}>
      {changes.map(({ label, builtInText, currentText }) => (
        <View key={label} accessible className="gap-1.5">
          <Text weight="medium">{label}</Text>
          <View className="flex-row flex-wrap gap-2">
            <ValueTile label="Built-in" text={builtInText} isCurrent={false} />
            <ValueTile label="Yours" text={currentText} isCurrent />
          </View>
        </View>
      ))}
    </Sheet>
  );
}
