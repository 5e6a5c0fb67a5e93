import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStorage } from '../../storage';
import { showToast } from '../../ui/toast';

/** Writes the draft when the app leaves the foreground, and tells the user what became of unsaved work. */
export function useDraftLifecycle() {
  const { draft } = useStorage();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') void draft.persistDraft();
    });
    return () => subscription.remove();
  }, [draft]);

  useEffect(
    () =>
      draft.subscribeToWriteFailure(() =>
        showToast(
          'error',
          'Your changes can’t be stored, and will be lost if the app closes. Check your phone’s free space.',
        ),
      ),
    [draft],
  );

  useEffect(() => {
    if (draft.wasRestored) showToast('info', 'Your unsaved changes are back.');
    if (draft.wasUnreadable)
      showToast('error', 'Your unsaved changes couldn’t be read. Saved profiles are not affected.');
  }, [draft]);
}
