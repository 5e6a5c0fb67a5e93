import { Icon, type IconGlyph } from './Icon';
import type { ColorToken } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  glyph: IconGlyph;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorToken;
  size?: number;
}

export function IconButton({
  glyph,
  accessibilityLabel,
  onPress,
  color = 'accent',
  size = 22,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center"
    >
      <Icon glyph={glyph} size={size} color={color} />
    </Touchable>
  );
}
