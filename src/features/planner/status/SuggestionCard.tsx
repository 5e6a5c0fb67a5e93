import CircleCheck from 'lucide-react-native/icons/circle-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import type { SuggestionEffect, SuggestionText } from './describeSuggestion';

/** Three columns share the card's width, so this text grows less than the rest. */
const MAX_EFFECT_FONT_SCALE = 1.1;

function EffectRow({ effect: { label, value, difference } }: { effect: SuggestionEffect }) {
  const textProps = { size: 'label', maxFontSizeMultiplier: MAX_EFFECT_FONT_SCALE } as const;
  return (
    <View accessible className="flex-row items-center gap-1">
      <Text {...textProps} color="secondary" className="flex-1">
        {label}
      </Text>
      <Text {...textProps} weight="medium" isTabular>
        {value}
      </Text>
      {difference !== '' && (
        <Text {...textProps} size="caption" color="secondary" isTabular className="min-w-[84px] text-right">
          {difference}
        </Text>
      )}
    </View>
  );
}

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
      <View className="gap-1">
        <View className="flex-row items-center gap-1.5">
          <Icon glyph={isSolution ? CircleCheck : TrendingUp} size={15} color="success" />
          <Text size="label" weight="semibold" color="success" className="flex-1">
            {benefit}
          </Text>
        </View>
        {effects.map((effect) => (
          <EffectRow key={effect.label} effect={effect} />
        ))}
      </View>
      <View accessible className="gap-0.5 rounded-[10px] bg-background px-2.5 py-2">
        {changes.map((change) => (
          <Text key={change} size="caption" weight="medium">
            {change}
          </Text>
        ))}
      </View>
    </View>
  );
}
