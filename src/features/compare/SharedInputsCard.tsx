import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import type { InputRowSection } from './compareInputs';

export function SharedInputsCard({ sections }: { sections: InputRowSection[] }) {
  if (sections.length === 0) return null;
  return (
    <Card className="px-4">
      <Text role="heading" size="heading" weight="semibold" className="pb-2.5 pt-3.5">
        Inputs in common
      </Text>
      {sections.map(({ title, rows }) => (
        <View key={title} className="gap-1.5 border-t border-border py-3">
          <Text role="heading" size="label" weight="semibold">
            {title}
          </Text>
          {rows.map(({ label, texts }) => (
            <View key={label} accessible className="flex-row gap-3">
              <Text size="label" color="secondary" className="flex-1">
                {label}
              </Text>
              <Text size="label" weight="medium" className="max-w-[55%] text-right">
                {texts[0]}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
