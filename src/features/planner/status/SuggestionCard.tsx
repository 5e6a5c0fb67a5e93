import TrendingUp from 'lucide-react-native/icons/trending-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import type { SuggestionText } from './describeSuggestion';

interface SuggestionCardProps {
  text: SuggestionText;
  isBest: boolean;
  /** The change turns a shortfall into an affordable plan. */
  isSolution: boolean;
  onApply: () => void;
}

export function SuggestionCard({ text, isBest, isSolution, onApply }: SuggestionCardProps) {
  const { title, changes, benefit, effects } = text;
  return (
    <View role="group" aria-label={title} className="gap-2 rounded-2xl border border-border p-3">
      <View className="flex-row items-center gap-3">
        <Text size="heading" weight="semibold" className="flex-1">
          {title}
        </Text>
        <Button
          label="Apply"
          accessibilityLabel={`Apply: ${title}`}
          variant={isBest ? 'primary' : 'tinted'}
          isCompact
          onPress={onApply}
        />
      </View>
      <View accessible className="gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Icon glyph={isSolution ? CircleCheck : TrendingUp} size={15} color="success" />
          <Text size="label" weight="semibold" color="success" className="flex-1">
            {benefit}
          </Text>
        </View>
        {effects.map((effect) => (
          <Text key={effect} size="label" color="secondary">
            {effect}
          </Text>
        ))}
      </View>
      <Divider />
      <View accessible className="gap-0.5">
        {changes.map((change) => (
          <Text key={change} size="label">
            {change}
          </Text>
        ))}
      </View>
    </View>
  );
}
