import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, use, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatQuantity } from '../../format/quantity';
import { IconButton } from '../IconButton';
import { KeypadPill } from '../keypad/KeypadPill';
import type { NumberInputProps } from '../numberInput';
import { Text } from '../Text';
import { MAX_COMPACT_FONT_SCALE, TEXT_SIZES } from '../tokens';
import { useSettledValue } from './activeDrag';
import { LiveValueContext } from './LiveValueContext';
import { Slider } from './Slider';

const TOUCH_TARGET_HEIGHT = 44;
/** The hint reaches into the padding of the touch targets above and below it. */
const HINT_OVERLAP = 10;
const BOTTOM_PADDING = 4;

interface SliderFieldProps extends NumberInputProps {
  /** At most about 46 characters, which is one line at 360 pt. */
  hint?: string;
  isHintWarning?: boolean;
  /** A value to mark on the track. */
  marker?: number | null;
  /** The way back to a value that was estimated or followed another. */
  reset?: { label: string; onPress: () => void };
  ref?: Ref<View>;
}

interface FieldLayoutProps extends Omit<SliderFieldProps, 'hint' | 'isHintWarning' | 'marker'> {
  hasHint: boolean;
}

function FieldString({ name }: { name: 'text' | 'hint' }) {
  return use(LiveValueContext)[name];
}

function Hint({ lineCount, height }: { lineCount: number; height: number }) {
  const { isHintWarning } = use(LiveValueContext);
  return (
    <Text
      size="caption"
      color={isHintWarning ? 'warning' : 'secondary'}
      numberOfLines={lineCount}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      className="pointer-events-none -mb-1.5 -mt-1"
      style={{ height }}
    >
      <FieldString name="hint" />
    </Text>
  );
}

// The height is fixed, so a new value lays out no other row. The compiler cannot memoise spread props, hence `memo`.
const FieldLayout = memo(function FieldLayout({ hasHint, reset, ref, ...inputProps }: FieldLayoutProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  const labelHeight = Math.max(TOUCH_TARGET_HEIGHT, Math.ceil(2 * TEXT_SIZES.body.lineHeight * fontScale));
  const hintLineCount = fontScale > 1 ? 2 : 1;
  const hintHeight = Math.ceil(hintLineCount * TEXT_SIZES.caption.lineHeight * fontScale);
  const height =
    labelHeight + (hasHint ? hintHeight - HINT_OVERLAP : 0) + TOUCH_TARGET_HEIGHT + BOTTOM_PADDING;
  return (
    <View ref={ref} collapsable={false} style={{ height }}>
      <View className="flex-row items-center" style={{ height: labelHeight }}>
        <Text numberOfLines={2} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="mr-1 flex-1">
          {inputProps.label}
        </Text>
        {reset && (
          <IconButton glyph={RotateCcw} size={18} accessibilityLabel={reset.label} onPress={reset.onPress} />
        )}
        <KeypadPill {...inputProps}>
          <FieldString name="text" />
        </KeypadPill>
      </View>
      {hasHint && <Hint lineCount={hintLineCount} height={hintHeight} />}
      <Slider {...inputProps} />
    </View>
  );
});

/** A labelled number with its keypad pill and slider. */
export function SliderField({ value, hint, isHintWarning, marker = null, ...props }: SliderFieldProps) {
  const settledValue = useSettledValue(value);
  const text = props.valueText ?? formatQuantity(value, props.unit);
  return (
    <LiveValueContext value={{ value, text, hint, isHintWarning, marker }}>
      <FieldLayout {...props} value={settledValue} hasHint={hint !== undefined} />
    </LiveValueContext>
  );
}
