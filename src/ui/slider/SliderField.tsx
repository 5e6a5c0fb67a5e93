import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../IconButton';
import { KeypadPill } from '../keypad/KeypadPill';
import { Text } from '../Text';
import { MAX_COMPACT_FONT_SCALE, TEXT_SIZES } from '../tokens';
import { Slider, type SliderProps } from './Slider';

const TOUCH_TARGET_HEIGHT = 44;
/** The hint reaches into the padding of the touch targets above and below it. */
const HINT_OVERLAP = 10;
const BOTTOM_PADDING = 4;

interface SliderFieldProps extends SliderProps {
  /** At most about 46 characters, which is one line at 360 pt. */
  hint?: string;
  /** The way back to a value that was estimated or followed another. */
  reset?: { label: string; onPress: () => void };
  ref?: Ref<View>;
}

/** A labelled number with its keypad pill and slider. Its height is fixed, so a new value lays out no other row. */
export function SliderField({ hint, reset, marker, ref, ...inputProps }: SliderFieldProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  const labelHeight = Math.max(TOUCH_TARGET_HEIGHT, Math.ceil(2 * TEXT_SIZES.body.lineHeight * fontScale));
  const hintLineCount = fontScale > 1 ? 2 : 1;
  const hintHeight = Math.ceil(hintLineCount * TEXT_SIZES.caption.lineHeight * fontScale);
  const height =
    labelHeight + (hint === undefined ? 0 : hintHeight - HINT_OVERLAP) + TOUCH_TARGET_HEIGHT + BOTTOM_PADDING;
  return (
    <View ref={ref} collapsable={false} style={{ height }}>
      <View className="flex-row items-center" style={{ height: labelHeight }}>
        <Text numberOfLines={2} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="mr-1 flex-1">
          {inputProps.label}
        </Text>
        {reset && (
          <IconButton glyph={RotateCcw} size={18} accessibilityLabel={reset.label} onPress={reset.onPress} />
        )}
        <KeypadPill {...inputProps} />
      </View>
      {hint !== undefined && (
        <Text
          size="caption"
          color="secondary"
          numberOfLines={hintLineCount}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="pointer-events-none -mb-1.5 -mt-1"
          style={{ height: hintHeight }}
        >
          {hint}
        </Text>
      )}
      <Slider {...inputProps} marker={marker} />
    </View>
  );
}
