import { useEffect, useState, type Ref } from 'react';
import { AccessibilityInfo, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './Text';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_SIZES } from './tokens';
import { useColors } from './useColors';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, onBlur, ...props }: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  // iOS has no live regions.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  const focusBorderClassName = isFocused ? 'border-accent' : 'border-transparent';
  return (
    <View className="gap-1.5">
      <Text size="label" weight="medium" color="secondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        className={`min-h-12 rounded-[14px] border-2 bg-muted px-3 text-primary ${error ? 'border-danger' : focusBorderClassName}`}
        style={{
          fontFamily: FONT_FAMILIES.regular,
          fontSize: TEXT_SIZES.heading.fontSize,
          outlineWidth: 0,
          outlineStyle: 'solid',
        }}
      />
      {error ? (
        <Text role="alert" size="label" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
