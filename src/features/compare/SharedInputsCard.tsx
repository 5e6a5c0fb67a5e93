import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { InputRowSection } from './compareInputs';

export function SharedInputsCard({ sections }: { sections: InputRowSection[] }) {
  const [isOpen, setIsOpen] = useState(false);
  if (sections.length === 0) return null;
  return (
    <Card className="px-4">
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-14 flex-row items-center gap-3 py-2"
      >
        <Text size="heading" weight="semibold" className="flex-1">
          Inputs in common
        </Text>
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} color="secondary" />
      </Touchable>
      {isOpen &&
        sections.map(({ title, rows }) => (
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
