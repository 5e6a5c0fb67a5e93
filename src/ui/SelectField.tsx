import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon';
import { useOpenOverlay } from './overlay/OverlayContext';
import { Sheet, SheetTitle } from './overlay/Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { ValuePill } from './ValuePill';

interface SelectOption<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface SelectFieldProps<Value> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function SelectSheet<Value extends string>({ label, options, value, onChange }: SelectFieldProps<Value>) {
  return (
    <Sheet accessibilityLabel={label} closeLabel="Cancel" header={<SheetTitle title={label} />}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className={`min-h-12 flex-row items-center gap-3 rounded-[14px] px-3 py-1 ${isSelected ? 'bg-accent-subtle' : 'bg-transparent'}`}
            >
              <Text
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'accent' : 'primary'}
                className="flex-1"
              >
                {option.label}
              </Text>
              <Text size="label" color="secondary">
                {option.detail}
              </Text>
              <View className="w-5">{isSelected && <Icon glyph={Check} color="accent" />}</View>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

/** A choice with too many options for a segmented control. They open in a sheet. */
export function SelectField<Value extends string>(props: SelectFieldProps<Value>) {
  const { label, options, value, onChange } = props;
  const openOverlay = useOpenOverlay();

  async function chooseOption() {
    const chosenValue = await openOverlay<Value>((close) => <SelectSheet {...props} onChange={close} />);
    if (chosenValue !== undefined) onChange(chosenValue);
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 pb-2">
      <Text className="grow">{label}</Text>
      <ValuePill
        label={label}
        text={options.find((option) => option.value === value)?.label ?? ''}
        accessibilityHint="Opens the choices"
        onPress={chooseOption}
      />
    </View>
  );
}
