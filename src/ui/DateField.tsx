import { View } from 'react-native';
import { DatePill, type DatePillProps } from './DatePill';
import { Text } from './Text';

interface DateFieldProps extends DatePillProps {
  hint?: string;
}

/** A labelled date, laid out like a `SliderField`. */
export function DateField({ hint, ...pillProps }: DateFieldProps) {
  return (
    <View className="pb-2">
      <View className="flex-row items-center gap-2">
        <Text className="flex-1">{pillProps.label}</Text>
        <DatePill {...pillProps} />
      </View>
      {hint !== undefined && (
        <Text size="caption" color="secondary" className="pointer-events-none -mt-0.5">
          {hint}
        </Text>
      )}
    </View>
  );
}
