import Delete from 'lucide-react-native/icons/delete';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatQuantity } from '../../format/quantity';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { MAX_COMPACT_FONT_SCALE, SHADOWS } from '../tokens';
import { Touchable } from '../Touchable';
import { useBackButton } from '../useBackButton';
import { useTransitionProgress } from '../useTransitionProgress';
import type { KeypadKey } from './entry';
import type { KeypadSession } from './KeypadContext';

const DIGIT_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_LABELS: Partial<Record<KeypadKey, string>> = { DELETE: 'Delete digit', '.': 'Decimal point' };
const TALL_KEY_MIN_WINDOW_HEIGHT = 760;
const SLIDE_DISTANCE = 120;

const styles = StyleSheet.create({ panel: { position: 'absolute', left: 0, right: 0, bottom: 0 } });

function getExtraKey({ unit, range }: KeypadSession): KeypadKey | null {
  if (range.decimalPlaces > 0) return '.';
  return unit === 'money' ? '000' : null;
}

function Key({ value, onPress }: { value: KeypadKey; onPress: (key: KeypadKey) => void }) {
  return (
    <Touchable
      aria-label={KEY_LABELS[value] ?? value}
      onPress={() => onPress(value)}
      className="flex-1 items-center justify-center rounded-[14px] bg-muted"
    >
      {value === 'DELETE' ? (
        <Icon glyph={Delete} size={22} />
      ) : (
        <Text size="title" weight="medium" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {value}
        </Text>
      )}
    </Touchable>
  );
}

interface KeypadProps {
  session: KeypadSession;
  onDone: () => void;
  onFrameChange: (frame: { top: number; height: number }) => void;
}

export function Keypad({ session, onDone, onFrameChange }: KeypadProps) {
  const { label, unit, range, onKey } = session;
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const keyHeight = useWindowDimensions().height < TALL_KEY_MIN_WINDOW_HEIGHT ? 44 : 48;
  const progress = useTransitionProgress(true);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  useBackButton(onDone);

  function pressKey(key: KeypadKey) {
    haptics.playSelection();
    onKey(key);
  }

  const keyRows: (KeypadKey | null)[][] = [...DIGIT_ROWS, [getExtraKey(session), '0', 'DELETE']];
  return (
    <Animated.View
      style={[styles.panel, slideStyle]}
      onLayout={({ nativeEvent: { layout } }) => onFrameChange({ top: layout.y, height: layout.height })}
    >
      <View
        role="group"
        aria-label={`Keypad for ${label}`}
        // Fabric otherwise mounts the keys beside this view, and VoiceOver's escape gesture never reaches it.
        collapsable={false}
        onAccessibilityEscape={onDone}
        className="gap-1.5 rounded-t-card border-t border-border bg-surface px-3 pt-2.5"
        style={{ paddingBottom: Math.max(insets.bottom, 10), boxShadow: SHADOWS.floating }}
      >
        <View className="mb-0.5 flex-row items-center gap-3 pl-1">
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={2} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {label}
            </Text>
            <Text size="caption" color="secondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {`${formatQuantity(range.min, unit)} to ${formatQuantity(range.max, unit)}`}
            </Text>
          </View>
          <Button label="Done" isCompact onPress={onDone} className="min-w-20" />
        </View>
        {keyRows.map((keys) => (
          <View key={keys[1]} className="flex-row gap-1.5" style={{ height: keyHeight }}>
            {keys.map((key) =>
              key ? (
                <Key key={key} value={key} onPress={pressKey} />
              ) : (
                <View key="blank" className="flex-1" />
              ),
            )}
          </View>
        ))}
      </View>
    </Animated.View>
  );
}
