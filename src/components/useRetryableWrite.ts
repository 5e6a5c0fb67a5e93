import { useServices } from '../services/ServicesContext';
import { getStorageFailure } from '../storage';
import { useDialogs } from '../ui/overlay/useDialogs';
import { describeStorageFailure } from './describeStorageFailure';

type Dialogs = ReturnType<typeof useDialogs>;

/** Resolves to whether the user asked for a retry. */
async function showWriteFailure(dialogs: Dialogs, title: string, error: unknown): Promise<boolean> {
  const failure = getStorageFailure(error);
  const message = describeStorageFailure(failure);
  if (failure.code === 'WRITE_FAILED' || failure.code === 'DISK_FULL') {
    return dialogs.askConfirmation({ title, message, confirmLabel: 'Try again' });
  }
  await dialogs.showMessage({ title, message });
  return false;
}

/** Repeats `write` for as long as `askRetry` resolves to true after a failure. */
function writeWithRetry<Result>(
  write: () => Promise<Result>,
  askRetry: (error: unknown) => Promise<boolean>,
): Promise<Result | null> {
  return write().catch(async (error) => ((await askRetry(error)) ? writeWithRetry(write, askRetry) : null));
}

/**
 * Returns a function that runs a storage write. A failure opens a dialog titled `failureTitle`, with a retry where
 * one can help. The function resolves to the write's result, or to null if the write never succeeded.
 */
export function useRetryableWrite() {
  const dialogs = useDialogs();
  const { haptics } = useServices();

  return <Result>(failureTitle: string, write: () => Promise<Result>) =>
    writeWithRetry(write, (error) => {
      haptics.playWarning();
      return showWriteFailure(dialogs, failureTitle, error);
    });
}
