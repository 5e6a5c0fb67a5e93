import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../IconButton';
import { KeypadPill } from '../keypad/KeypadPill';
import { Text } from '../Text';
import { MAX_COMPACT_FONT_SCALE, TEXT_SIZES } from '../tokens';
import { Slider, type SliderProps } from './Slider';

interface SliderFieldProps extends SliderProps {
  /** At most about 46 characters, which is one line at 360 pt. */
  hint?: string;
  /** The way back to a value that was estimated or followed another. */
  reset?: { label: string; onPress: () => void };
}

/** A labelled number with its keypad pill and slider. Its height does not depend on the value. */
export function SliderField({ hint, reset, marker, ...inputProps }: SliderFieldProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  const hintLineCount = fontScale > 1 ? 2 : 1;
  return (
    <View className="pb-1">
      <View className="flex-row items-center">
        <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="mr-1 flex-1">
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
          style={{ minHeight: Math.ceil(TEXT_SIZES.caption.lineHeight * fontScale * hintLineCount) }}
        >
          {hint}
        </Text>
      )}
      <Slider {...inputProps} marker={marker} />
    </View>
  );
}
