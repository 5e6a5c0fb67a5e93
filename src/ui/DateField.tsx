import { View } from 'react-native';
import { convertToIsoDate, formatDate } from '../format/date';
import { useServices } from '../services/ServicesContext';
import { DatePickerSheet } from './datePicker/DatePickerSheet';
import { useOpenOverlay } from './overlay/OverlayContext';
import { Text } from './Text';
import { ValuePill } from './ValuePill';

interface DateFieldProps {
  label: string;
  hint?: string;
  /** Every date is ISO, such as "2027-01-10". null shows "Choose". */
  value: string | null;
  /** Inclusive, as is `max`. */
  min?: string;
  max?: string;
  isEdited?: boolean;
  onChange: (value: string) => void;
}

/** A labelled date whose pill opens a picker sheet. */
export function DateField({
  label,
  hint,
  value,
  min = '1900-01-01',
  max = '2099-12-31',
  isEdited,
  onChange,
}: DateFieldProps) {
  const openOverlay = useOpenOverlay();
  const { clock } = useServices();

  async function chooseDate() {
    const today = convertToIsoDate(clock.getCurrentDate());
    const chosenDate = await openOverlay<string>((close) => (
      <DatePickerSheet label={label} value={value} today={today} range={{ min, max }} onChange={close} />
    ));
    if (chosenDate !== undefined) onChange(chosenDate);
  }

  return (
    <View className="pb-2">
      <View className="flex-row items-center gap-2">
        <Text className="flex-1">{label}</Text>
        <ValuePill
          label={label}
          text={value === null ? 'Choose' : formatDate(value)}
          accessibilityHint="Opens the date picker"
          isEdited={isEdited}
          onPress={chooseDate}
        />
      </View>
      {hint !== undefined && (
        <Text size="caption" color="secondary" className="pointer-events-none -mt-0.5">
          {hint}
        </Text>
      )}
    </View>
  );
}
