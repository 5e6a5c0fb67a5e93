import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_SIZES } from './tokens';
import { useColors } from './useColors';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps) {
  const colors = useColors();
  return (
    <View className="flex-row items-center rounded-[14px] bg-muted pl-3">
      <Icon glyph={Search} size={18} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={query}
        onChangeText={onChange}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-11 min-w-0 flex-1 px-2 py-0 text-primary"
        style={{
          fontFamily: FONT_FAMILIES.regular,
          fontSize: TEXT_SIZES.body.fontSize,
          outlineWidth: 0,
          outlineStyle: 'solid',
        }}
      />
      {query !== '' && (
        <IconButton
          glyph={X}
          size={18}
          color="secondary"
          accessibilityLabel="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
