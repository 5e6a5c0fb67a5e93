import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useRetryableWrite } from '../../../components/useRetryableWrite';
import { EMPTY_PREPARED_BY, usePreparedBy, useStorage, type PreparedBy } from '../../../storage';
import { useDialogs } from '../../../ui/overlay/useDialogs';
import { showToast } from '../../../ui/toast';
import { useAppBackground } from '../../../ui/useAppBackground';
import { useExclusiveAction } from '../../../ui/useExclusiveAction';
import { DETAIL_FIELDS, parseDetails } from './detailFields';

/**
 * Valid entries are saved when the user leaves the screen or the app. Leaving asks first if an entry is invalid or
 * the write failed. Not on each keystroke, because each write is a database transaction.
 */
export function usePreparedByForm() {
  const navigation = useNavigation();
  const storage = useStorage();
  const runWrite = useRetryableWrite();
  const { askConfirmation } = useDialogs();
  const storedDetails = usePreparedBy() ?? EMPTY_PREPARED_BY;
  const [entries, setEntries] = useState(storedDetails);
  /** The field being typed in, whose error waits until the entry is finished. */
  const [unfinishedKey, setUnfinishedKey] = useState<keyof PreparedBy | null>(null);
  const runExclusively = useExclusiveAction();
  const { details, errors } = parseDetails(entries, storedDetails);

  /** Resolves to false if the write failed. */
  async function saveDetails(): Promise<boolean> {
    if (isEqual(details, storedDetails)) return true;
    const result = await runWrite('Couldn’t save your details', () => storage.savePreparedBy(details));
    return result !== null;
  }

  function confirmDiscard(message: string) {
    return askConfirmation({
      title: 'Discard what isn’t saved?',
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  /** Resolves to whether the screen may close. */
  async function saveAndConfirmExit(): Promise<boolean> {
    setUnfinishedKey(null);
    if (!(await saveDetails())) return confirmDiscard('Your changes couldn’t be saved.');
    const invalidLabels = DETAIL_FIELDS.filter(({ key }) => errors[key]).map(({ label }) => label);
    if (invalidLabels.length > 0) {
      return confirmDiscard(`Still to correct: ${invalidLabels.join(', ')}. Everything else is saved.`);
    }
    showToast('success', 'Your details are saved.');
    return true;
  }

  async function leaveScreen(action: NavigationAction) {
    if (await saveAndConfirmExit()) navigation.dispatch(action);
  }

  // Exclusive, because a second tap during the write would go back twice.
  usePreventRemove(!isEqual(entries, storedDetails), ({ data }) =>
    runExclusively(() => leaveScreen(data.action)),
  );

  useAppBackground(() => {
    // After a failure the entries stay in the form, and leaving the screen tries again and reports it.
    if (!isEqual(details, storedDetails)) storage.savePreparedBy(details).catch(() => {});
  });

  return {
    entries,
    getError: (key: keyof PreparedBy) => (key === unfinishedKey ? undefined : errors[key]),
    changeEntry(key: keyof PreparedBy, text: string) {
      setEntries((current) => ({ ...current, [key]: text }));
      // An error that is already shown stays until it is corrected.
      if (!errors[key]) setUnfinishedKey(key);
    },
    finishEntry: () => setUnfinishedKey(null),
  };
}
