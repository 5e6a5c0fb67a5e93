import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface EmptyStateProps {
  glyph: IconGlyph;
  title?: string;
  message: string;
  tone?: Tone;
  /** Actions below the message. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show or has failed, and says what to do next. */
export function EmptyState({ glyph, title, message, tone = 'accent', children }: EmptyStateProps) {
  const { className, color } = TONES[tone];
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-10">
      <View className={`mb-2 h-16 w-16 items-center justify-center rounded-card ${className}`}>
        <Icon glyph={glyph} size={28} color={color} />
      </View>
      {title !== undefined && (
        <Text role="heading" size="title" weight="bold" className="text-center">
          {title}
        </Text>
      )}
      <Text color="secondary" className="text-center">
        {message}
      </Text>
      {children && <View className="mt-3 min-w-44 gap-2">{children}</View>}
    </View>
  );
}
