import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/ServicesContext';

/** Takes the Android back button while `isEnabled`. The caller that was enabled last receives the press. */
export function useBackButton(onPress: () => void, isEnabled = true) {
  const { backButton } = useServices();
  const notifyPress = useEffectEvent(onPress);
  useEffect(
    () => (isEnabled ? backButton.addListener(() => notifyPress()) : undefined),
    [backButton, isEnabled],
  );
}
