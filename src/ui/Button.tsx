import { ActivityIndicator } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import type { ColorToken } from './tokens';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'inverse' },
  secondary: { className: 'bg-muted', color: 'primary' },
  tinted: { className: 'bg-accent-subtle', color: 'accent' },
  danger: { className: 'bg-danger', color: 'inverse' },
  plain: { className: 'bg-transparent', color: 'accent' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for a screen reader. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  glyph?: IconGlyph;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** 44 pt high instead of 48, for a header or a row. */
  isCompact?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  glyph,
  isDisabled = false,
  isBusy = false,
  isCompact = false,
  className = '',
}: ButtonProps) {
  const colors = useColors();
  const appearance = VARIANTS[isDisabled && variant !== 'plain' ? 'secondary' : variant];
  const color = isDisabled ? 'secondary' : appearance.color;
  const sizeClassName = isCompact ? 'min-h-11 px-3.5' : 'min-h-12 px-4';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-[14px] py-1 ${sizeClassName} ${appearance.className} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {!isBusy && glyph && <Icon glyph={glyph} size={18} color={color} />}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
