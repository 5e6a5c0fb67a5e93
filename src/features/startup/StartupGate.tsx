import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { openStorage, StorageContext, type Storage } from '../../storage';
import { FailureScreen } from './FailureScreen';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Holds the splash screen until the fonts and storage are ready. No screen mounts, and so nothing is written, before storage has loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [storage, setStorage] = useState<Storage | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    openStorage(services).then(setStorage, () => setFailureCount(attemptCount));
  }, [services, attemptCount]);

  const isReady = (areFontsLoaded || fontError !== null) && (storage !== null || failureCount > 0);
  useEffect(() => {
    if (isReady) services.splashScreen.hide();
  }, [services, isReady]);

  if (!isReady) return null;
  if (storage) return <StorageContext value={storage}>{children}</StorageContext>;
  return (
    <FailureScreen
      title="Can’t open your profiles"
      message="Your phone’s storage couldn’t be read. Nothing has been changed. If Retry doesn’t help, free some space and restart your phone."
      actionLabel="Retry"
      isBusy={attemptCount > failureCount}
      onAction={() => setAttemptCount(attemptCount + 1)}
    />
  );
}
