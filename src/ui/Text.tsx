import { use } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  COLORS,
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_SIZES,
  type ColorToken,
  type FontWeight,
  type TextSize,
} from './tokens';
import { ThemeContext } from './useColors';

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  weight?: FontWeight;
  color?: ColorToken;
  /** Digits of equal width, so that a changing figure does not shift. Inter also widens hyphens, so prose leaves it off. */
  isTabular?: boolean;
}

function createStyles(
  property: 'color' | 'fontFamily',
  tokens: Record<string, string>,
): Record<string, TextStyle> {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(tokens).map(([token, value]) => [token, { [property]: value }])),
  );
}

// Built once, so that a text whose figure changes allocates and compares no style.
const SIZE_STYLES = StyleSheet.create({ ...TEXT_SIZES });
const WEIGHT_STYLES = createStyles('fontFamily', FONT_FAMILIES);
const COLOR_STYLES = { light: createStyles('color', COLORS.light), dark: createStyles('color', COLORS.dark) };
const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });

/** A nested `Text` inherits nothing: pass its `size` and `color` again. */
export function Text({
  size = 'body',
  weight = 'regular',
  color = 'primary',
  isTabular = false,
  style,
  ...props
}: TextProps) {
  const colorStyle = COLOR_STYLES[use(ThemeContext)][color];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[SIZE_STYLES[size], WEIGHT_STYLES[weight], colorStyle, isTabular && styles.tabular, style]}
    />
  );
}
