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
  /** At least 0. */
  amount: number;
  size?: TextSize;
  signColor?: ColorToken;
  /** Shrinks the digits to fit a column and keeps the line height of `size`. At most 1. */
  fitScale?: number;
}

/** Large digits beside a small currency sign. */
export function Money({
  amount,
  size = 'body',
  weight = 'semibold',
  signColor = 'secondary',
  fitScale = 1,
  ...props
}: MoneyProps) {
  const fontSize = TEXT_SIZES[size].fontSize * fitScale;
  return (
    <Text
      size={size}
      weight={weight}
      isTabular
      numberOfLines={1}
      {...props}
      style={fitScale < 1 && { fontSize }}
    >
      <Text
        size={size}
        weight="medium"
        color={signColor}
        maxFontSizeMultiplier={props.maxFontSizeMultiplier}
        style={{ fontSize: fontSize * SIGN_SCALE, letterSpacing: 0.3 }}
      >
        {CURRENCY_SIGN}
      </Text>
      {formatNumber(amount)}
    </Text>
  );
}
