import { View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { Text } from './Text';
import { SHADOWS } from './tokens';
import { Touchable } from './Touchable';

interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that its label is part of the touch target. */
export function SwitchField({ label, hint, value, onChange }: SwitchFieldProps) {
  const { haptics } = useServices();

  function toggleValue() {
    haptics.playSelection();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={toggleValue}
      className="min-h-14 flex-row items-center gap-3 py-2"
    >
      <View className="flex-1 gap-0.5">
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text size="caption" color="secondary">
            {hint}
          </Text>
        )}
      </View>
      <View
        className={`w-[50px] rounded-full p-[3px] ${value ? 'items-end bg-accent' : 'items-start bg-neutral'}`}
      >
        <View className="h-6 w-6 rounded-full bg-thumb" style={{ boxShadow: SHADOWS.control }} />
      </View>
    </Touchable>
  );
}
