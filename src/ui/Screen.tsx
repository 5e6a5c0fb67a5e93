import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { MAX_COMPACT_FONT_SCALE } from './tokens';

interface ScreenProps {
  title: string;
  /** Shows a back button, for a screen pushed over the tabs. */
  onBack?: () => void;
  actions?: ReactNode;
  children: ReactNode;
}

/** A header clear of the status bar, above the screen's content. The content keeps clear of the home bar itself. */
export function Screen({ title, onBack, actions, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className={`h-14 flex-row items-center pr-2.5 ${onBack ? 'pl-1' : 'pl-4'}`}>
        {onBack && <IconButton glyph={ChevronLeft} size={26} accessibilityLabel="Back" onPress={onBack} />}
        <Text
          role="heading"
          size="title"
          weight="bold"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="mr-2 flex-1"
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}
