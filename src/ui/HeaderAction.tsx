import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeaderActionProps {
  glyph: IconGlyph;
  label: string;
  onPress: () => void;
  /** Draws a dot on the icon, and follows `label` for a screen reader. */
  badgeLabel?: string;
}

export function HeaderAction({ glyph, label, onPress, badgeLabel }: HeaderActionProps) {
  return (
    <Touchable
      aria-label={badgeLabel ? `${label}, ${badgeLabel}` : label}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center gap-0.5 px-1.5"
    >
      <View>
        <Icon glyph={glyph} color="accent" />
        {badgeLabel !== undefined && (
          <View className="absolute -right-1.5 -top-0.5 h-2 w-2 rounded-full bg-cash" />
        )}
      </View>
      <Text size="caption" weight="medium" color="accent" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}
