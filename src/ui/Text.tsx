import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_SIZES,
  type ColorToken,
  type FontWeight,
  type TextSize,
} from './tokens';
import { useColors } from './useColors';

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  weight?: FontWeight;
  color?: ColorToken;
  /** Digits of equal width, so that a changing figure does not shift. Inter also widens hyphens, so prose leaves it off. */
  isTabular?: boolean;
}

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

/** A nested `Text` inherits nothing: pass its `size` and `color` again. */
export function Text({
  size = 'body',
  weight = 'regular',
  color = 'primary',
  isTabular = false,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        TEXT_SIZES[size],
        { fontFamily: FONT_FAMILIES[weight], color: colors[color] },
        isTabular && TABULAR_STYLE,
        style,
      ]}
    />
  );
}
