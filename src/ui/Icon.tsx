import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorToken } from './tokens';
import { useColors } from './useColors';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({ glyph: Glyph, size = 20, color = 'primary' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={size < 18 ? 2.4 : 2} />
    </View>
  );
}

export function IconTile({ glyph }: { glyph: IconGlyph }) {
  return (
    <View className="h-9 w-9 items-center justify-center rounded-xl bg-muted">
      <Icon glyph={glyph} size={18} />
    </View>
  );
}
