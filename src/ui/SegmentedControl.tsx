import { View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { Text } from './Text';
import { SHADOWS } from './tokens';
import { Touchable } from './Touchable';

/** Three labels share one line, and a larger one touches the edges of its segment at 360 pt. */
const MAX_LABEL_FONT_SCALE = 1.15;

interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** Replaces an abbreviated `label` for a screen reader. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches between views; `radio` sets a value. */
  role?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>) {
  const { haptics } = useServices();

  function selectOption(selectedValue: Value) {
    if (selectedValue === value) return;
    haptics.playSelection();
    onChange(selectedValue);
  }

  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={accessibilityLabel}
      className="flex-row rounded-[14px] bg-muted"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.accessibilityLabel ?? option.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            disabled={option.isDisabled}
            onPress={() => selectOption(option.value)}
            className="min-h-11 grow basis-0 p-[3px]"
            style={{ flexGrow: Math.max(option.label.length, 9) }}
          >
            <View
              className={`grow items-center justify-center rounded-[11px] ${isSelected ? 'bg-raised' : 'bg-transparent'}`}
              style={{
                boxShadow: isSelected ? SHADOWS.control : undefined,
                opacity: option.isDisabled ? 0.5 : 1,
              }}
            >
              <Text
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'primary' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
