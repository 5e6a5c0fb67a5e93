import { useEffect } from 'react';
import { useStorage } from '../../storage';
import { showToast } from '../../ui/toast';
import { useAppBackground } from '../../ui/useAppBackground';

/** Writes the draft when the app leaves the foreground, and tells the user what became of unsaved work. */
export function useDraftLifecycle() {
  const { draft } = useStorage();

  useAppBackground(draft.persistDraft);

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
