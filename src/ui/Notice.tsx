import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface NoticeProps {
  message: string;
  /** A bold first sentence. */
  title?: string;
  tone?: Tone;
  /** Actions below the message. */
  children?: ReactNode;
}

/** A message that stays on screen. */
export function Notice({ message, title, tone = 'accent', children }: NoticeProps) {
  const { className, color } = TONES[tone];
  return (
    <View className={`flex-row gap-2 rounded-[14px] p-3 ${className}`}>
      <View className="pt-px">
        <Icon glyph={tone === 'danger' || tone === 'warning' ? CircleAlert : Info} size={16} color={color} />
      </View>
      <View className="flex-1 gap-2">
        <Text size="label" color={color}>
          {title !== undefined && (
            <Text size="label" weight="semibold" color={color}>
              {`${title} `}
            </Text>
          )}
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}
