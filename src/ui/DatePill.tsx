import { convertToIsoDate, formatDate } from '../format/date';
import { useServices } from '../services/ServicesContext';
import { DatePickerSheet } from './datePicker/DatePickerSheet';
import { useOpenOverlay } from './overlay/OverlayContext';
import { ValuePill } from './ValuePill';

export interface DatePillProps {
  label: string;
  /** Every date is ISO, such as "2027-01-10". null shows "Choose". */
  value: string | null;
  /** Inclusive, as is `max`. */
  min?: string;
  max?: string;
  isEdited?: boolean;
  onChange: (value: string) => void;
}

/** A date that opens a picker sheet. */
export function DatePill({
  label,
  value,
  min = '1900-01-01',
  max = '2099-12-31',
  isEdited,
  onChange,
}: DatePillProps) {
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
    <ValuePill
      label={label}
      text={value === null ? 'Choose' : formatDate(value)}
      accessibilityHint="Opens the date picker"
      isEdited={isEdited}
      onPress={chooseDate}
    />
  );
}
