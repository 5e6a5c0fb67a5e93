import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onBackground` when the app leaves the foreground, after which the system may end it without notice. */
export function useAppBackground(onBackground: () => void) {
  const notifyBackground = useEffectEvent(onBackground);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') notifyBackground();
    });
    return () => subscription.remove();
  }, []);
}
