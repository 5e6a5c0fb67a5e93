import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import type { ColorToken } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { PROFILE_ACTIONS, type ProfileActionName } from './profileActions';

const APPEARANCES: Record<ProfileActionName, { className: string; color: ColorToken }> = {
  rename: { className: 'bg-muted', color: 'primary' },
  duplicate: { className: 'bg-accent-subtle', color: 'accent' },
  delete: { className: 'bg-danger', color: 'inverse' },
};

const ACTION_WIDTH = 72;

/** Takes the width of the actions, which a swipe measures as it starts. */
export function SwipeActionsSpacer() {
  return <View style={{ width: ACTION_WIDTH * PROFILE_ACTIONS.length }} />;
}

interface SwipeActionsProps {
  /** The actions stay mounted behind the row, and a screen reader must skip them until they show. */
  isRevealed: boolean;
  onChoose: (actionName: ProfileActionName) => void;
}

export function SwipeActions({ isRevealed, onChoose }: SwipeActionsProps) {
  return (
    <View aria-hidden={!isRevealed} className="flex-row">
      {PROFILE_ACTIONS.map(({ name, label, glyph }) => {
        const { className, color } = APPEARANCES[name];
        return (
          <Touchable
            key={name}
            tabIndex={isRevealed ? 0 : -1}
            onPress={() => onChoose(name)}
            style={{ width: ACTION_WIDTH }}
            className={`items-center justify-center gap-1 ${className}`}
          >
            <Icon glyph={glyph} size={18} color={color} />
            <Text size="caption" weight="medium" color={color} maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
