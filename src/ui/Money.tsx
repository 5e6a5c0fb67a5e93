import type { ReactElement } from 'react';
import { CURRENCY_SIGN, formatNumber } from '../format/number';
import { Text, type TextProps } from './Text';
import { TEXT_SIZES, type ColorToken, type TextSize } from './tokens';

const SIGN_SCALE = 0.72;
// Advance widths of semibold and bold tabular Inter, in em.
export const DIGIT_WIDTH_EM = 0.65;
export const COMMA_WIDTH_EM = 0.28;
const SIGN_WIDTH_EM = 1.36 * SIGN_SCALE;

/** The width of a `Money` at a font size of 1. */
export function estimateMoneyWidthEm(amount: number): number {
  const digitCount = String(Math.round(amount)).length;
  return SIGN_WIDTH_EM + digitCount * DIGIT_WIDTH_EM + Math.floor((digitCount - 1) / 3) * COMMA_WIDTH_EM;
}

interface MoneyProps extends Omit<TextProps, 'children' | 'size'> {
  /** At least 0, or an element that renders the formatted digits. */
  amount: number | ReactElement;
  size?: TextSize;
  signColor?: ColorToken;
  /** Replaces the font size of `size` and keeps its line height. */
  fontSize?: number;
}

/** Large digits beside a small currency sign. */
export function Money({
  amount,
  size = 'body',
  weight = 'semibold',
  signColor = 'secondary',
  fontSize = TEXT_SIZES[size].fontSize,
  style,
  ...props
}: MoneyProps) {
  return (
    <Text size={size} weight={weight} isTabular numberOfLines={1} {...props} style={[{ fontSize }, style]}>
      <Text
        size={size}
        weight="medium"
        color={signColor}
        maxFontSizeMultiplier={props.maxFontSizeMultiplier}
        style={{ fontSize: fontSize * SIGN_SCALE, letterSpacing: 0.3 }}
      >
        {CURRENCY_SIGN}
      </Text>
      {typeof amount === 'number' ? formatNumber(amount) : amount}
    </Text>
  );
}
