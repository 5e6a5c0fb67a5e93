import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';

interface ValuePillProps {
  label: string;
  text: string;
  onPress: () => void;
  accessibilityHint: string;
  isActive?: boolean;
  /** Marks a value that differs from its built-in one. */
  isEdited?: boolean;
  ref?: Ref<View>;
  /** Drawn instead of `text`. */
  children?: ReactNode;
}

/** An editable value. A screen reader hears "`label`, `text`". */
export function ValuePill({
  label,
  text,
  onPress,
  accessibilityHint,
  isActive = false,
  isEdited = false,
  ref,
  children,
}: ValuePillProps) {
  const { className, color } = TONES[isEdited ? 'warning' : 'accent'];
  return (
    <Touchable
      ref={ref}
      aria-label={`${label}, ${text}`}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      className="min-h-11 justify-center"
    >
      <View
        className={`min-w-14 items-center rounded-xl border-2 px-2.5 py-1 ${className} ${isActive ? 'border-accent' : 'border-transparent'}`}
      >
        <Text
          size="heading"
          weight="semibold"
          color={color}
          isTabular
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {children ?? text}
        </Text>
      </View>
    </Touchable>
  );
}
