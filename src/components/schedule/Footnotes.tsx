import { View } from 'react-native';
import { Text } from '../../ui/Text';

/** Small print, aligned with the content of the card above it. */
export function Footnotes({ notes }: { notes: string[] }) {
  return (
    <View className="gap-1.5 px-4">
      {notes.map((note) => (
        <Text key={note} size="label" color="secondary">
          {note}
        </Text>
      ))}
    </View>
  );
}
