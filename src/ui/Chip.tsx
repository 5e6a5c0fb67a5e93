import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { MAX_COMPACT_FONT_SCALE } from './tokens';
import { TONES, type Tone } from './tones';

interface ChipProps {
  label: string;
  tone: Tone;
  glyph?: IconGlyph;
  size?: 'caption' | 'label';
  maxFontSizeMultiplier?: number;
}

export function Chip({
  label,
  tone,
  glyph,
  size = 'caption',
  maxFontSizeMultiplier = MAX_COMPACT_FONT_SCALE,
}: ChipProps) {
  const { className, color } = TONES[tone];
  const paddingClassName = size === 'label' ? 'px-2.5 py-1' : 'px-2 py-0.5';
  return (
    <View className={`flex-row items-center gap-1 rounded-full ${paddingClassName} ${className}`}>
      {glyph && <Icon glyph={glyph} size={size === 'label' ? 15 : 12} color={color} />}
      <Text
        size={size}
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </Text>
    </View>
  );
}
