import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';

interface SettingsSectionProps {
  title: string;
  /** Small text below the card. */
  note?: string;
  children: ReactNode;
}

export function SettingsSection({ title, note, children }: SettingsSectionProps) {
  return (
    <View className="gap-1.5 pt-2">
      <Text role="heading" size="label" weight="semibold" color="secondary" className="px-4">
        {title}
      </Text>
      {children}
      {note !== undefined && (
        <Text size="caption" color="secondary" className="px-4">
          {note}
        </Text>
      )}
    </View>
  );
}
