import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Profile } from '../../domain';
import { Divider } from '../../ui/Card';
import type { ProfileCommand } from './profileActions';
import { ProfileSummary } from './ProfileSummary';
import { SwipeActions, SwipeActionsSpacer } from './SwipeActions';

/** How far a swipe must go to reveal the actions, in points. */
const REVEAL_THRESHOLD = 48;

interface ProfileRowProps {
  profile: Profile;
  /** The profile is the one in the Planner. */
  isOpen: boolean;
  isSwiped: boolean;
  isFirst: boolean;
  isLast: boolean;
  onSwipeChange: (profileId: string, isSwiped: boolean) => void;
  onCommand: (command: ProfileCommand, profile: Profile) => void;
}

export function ProfileRow({
  profile,
  isOpen,
  isSwiped,
  isFirst,
  isLast,
  onSwipeChange,
  onCommand,
}: ProfileRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The actions have more views than the rest of the row, and most rows are never swiped.
  const [hasActions, setHasActions] = useState(false);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isSwiped ? () => swipeable?.close() : undefined;
  }, [isSwiped]);

  // A search can unmount a swiped row, which then reports no close of its own.
  const reportClose = useEffectEvent(() => onSwipeChange(profile.id, false));
  useEffect(() => () => reportClose(), []);

  // The rows together draw one card, because a virtualised list has no view around them.
  const cornerClassName = `${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`;
  return (
    <View className={`overflow-hidden bg-surface ${cornerClassName}`}>
      {!isFirst && <Divider className="ml-16" />}
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        rightThreshold={REVEAL_THRESHOLD}
        onSwipeableOpenStartDrag={() => setHasActions(true)}
        onSwipeableWillOpen={() => onSwipeChange(profile.id, true)}
        onSwipeableClose={() => onSwipeChange(profile.id, false)}
        renderRightActions={() =>
          hasActions ? (
            <SwipeActions isRevealed={isSwiped} onChoose={(actionName) => onCommand(actionName, profile)} />
          ) : (
            <SwipeActionsSpacer />
          )
        }
      >
        <View className="bg-surface">
          <ProfileSummary
            profile={profile}
            isOpen={isOpen}
            onCommand={(command) => onCommand(command, profile)}
          />
        </View>
      </Swipeable>
    </View>
  );
}
