import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from './tokens';

/** Runs from 0 to 1 on mount, and back once `isShown` is false. It jumps when the system reduces motion. */
export function useTransitionProgress(isShown: boolean): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(isShown ? 1 : 0, { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [isShown, progress]);
  return progress;
}
