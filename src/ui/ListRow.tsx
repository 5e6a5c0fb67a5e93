import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, IconTile, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  glyph?: IconGlyph;
  /** Sits before the chevron. */
  accessory?: ReactNode;
  onPress: () => void;
}

/** A row of a `Card` that opens something. */
export function ListRow({ title, subtitle, glyph, accessory, onPress }: ListRowProps) {
  return (
    <Touchable onPress={onPress} className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      {glyph && <IconTile glyph={glyph} />}
      <View className="flex-1">
        <Text weight="medium">{title}</Text>
        {subtitle !== undefined && (
          <Text size="label" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
      <Icon glyph={ChevronRight} size={18} color="secondary" />
    </Touchable>
  );
}
