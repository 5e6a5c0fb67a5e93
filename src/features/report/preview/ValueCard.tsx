import { View } from 'react-native';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import type { ValueRow } from '../model/report';

export function ValueCard({ title, rows }: { title?: string; rows: ValueRow[] }) {
  return (
    <Card className="gap-2 p-4">
      {title !== undefined && (
        <Text role="heading" weight="semibold">
          {title}
        </Text>
      )}
      {rows.map(({ label, value, note }, index) => (
        <View key={index} accessible role="group">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text color="secondary" className="shrink">
              {label}
            </Text>
            <Text weight="medium" className="shrink grow text-right">
              {value}
            </Text>
          </View>
          {note !== undefined && (
            <Text size="caption" color="secondary" className="text-right">
              {note}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}
