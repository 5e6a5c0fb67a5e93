import { useState } from 'react';
import { describeStorageFailure } from '../../../components/describeStorageFailure';
import { useRetryableWrite } from '../../../components/useRetryableWrite';
import { useServices } from '../../../services/ServicesContext';
import { getStorageFailure, useStorage, type Backup } from '../../../storage';
import { useOpenOverlay } from '../../../ui/overlay/OverlayContext';
import { useDialogs } from '../../../ui/overlay/useDialogs';
import { useExclusiveAction } from '../../../ui/useExclusiveAction';
import { pickBackup, shareBackup } from './backupFiles';
import { describeRestoreResult, listAdditions, listReplacements } from './describeRestore';
import { RestoreDialog, type RestoreChoice } from './RestoreDialog';

type BackupAction = 'BACK_UP' | 'RESTORE';

export function useBackupActions() {
  const storage = useStorage();
  const services = useServices();
  const openOverlay = useOpenOverlay();
  const { showMessage } = useDialogs();
  const runWrite = useRetryableWrite();
  const runExclusively = useExclusiveAction();
  const [busyAction, setBusyAction] = useState<BackupAction | null>(null);

  function runWithSpinner<Result>(action: BackupAction, task: () => Promise<Result>): Promise<Result> {
    setBusyAction(action);
    return task().finally(() => setBusyAction(null));
  }

  // No success message: the share sheet does not report whether the file was saved.
  function createAndShareBackup() {
    const { profiles, editedRules, preparedBy } = storage.getSavedState();
    if (profiles.length === 0 && !editedRules && !preparedBy) {
      return showMessage({ title: 'Nothing to back up', message: 'Save a profile from Planner first.' });
    }
    return runWithSpinner('BACK_UP', () => shareBackup(storage, services)).catch(() =>
      showMessage({
        title: 'Couldn’t back up',
        message: 'The backup file couldn’t be made or shared. Check your phone’s free space and try again.',
      }),
    );
  }

  async function confirmAndRestoreBackup(backup: Backup) {
    const preview = storage.previewRestore(backup);
    if (listAdditions(preview).length + listReplacements(preview).length === 0) {
      return showMessage({
        title: 'Nothing to restore',
        message: 'Everything in this backup is already on this phone.',
      });
    }
    const choice = await openOverlay<RestoreChoice>((close) => (
      <RestoreDialog createdAt={backup.createdAt} preview={preview} onChoose={close} />
    ));
    if (choice === undefined || choice === 'CANCEL') return;

    const result = await runWrite('Couldn’t restore', () =>
      runWithSpinner('RESTORE', () =>
        storage.restoreBackup(backup, { shouldReplace: choice === 'ADD_AND_REPLACE' }),
      ),
    );
    if (!result) return;
    services.haptics.playSuccess();
    return showMessage({ title: 'Backup restored', message: describeRestoreResult(result) });
  }

  function pickAndRestoreBackup() {
    return runWithSpinner('RESTORE', () => pickBackup(services.files))
      .then((backup) => backup && confirmAndRestoreBackup(backup))
      .catch((error) =>
        showMessage({
          title: 'Can’t restore this file',
          message: `${describeStorageFailure(getStorageFailure(error))} Nothing was changed.`,
        }),
      );
  }

  return {
    busyAction,
    startBackup: () => runExclusively(createAndShareBackup),
    startRestore: () => runExclusively(pickAndRestoreBackup),
  };
}
