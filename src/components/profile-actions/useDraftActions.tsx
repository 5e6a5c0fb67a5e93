import type { Profile } from '../../domain';
import { useServices } from '../../services/ServicesContext';
import { useStorage } from '../../storage';
import { useOpenOverlay } from '../../ui/overlay/OverlayContext';
import { showToast } from '../../ui/toast';
import { useRetryableWrite } from '../useRetryableWrite';
import { DiscardDialog, type DiscardChoice } from './DiscardDialog';
import { useNameDialog } from './useNameDialog';

/** The dialogs around saving and leaving the draft. Each action resolves to whether it was completed. */
export function useDraftActions() {
  const storage = useStorage();
  const { haptics } = useServices();
  const openOverlay = useOpenOverlay();
  const askName = useNameDialog();
  const runWrite = useRetryableWrite();

  async function runSave(save: () => Promise<Profile>) {
    const profile = await runWrite('Couldn’t save', save);
    if (!profile) return false;
    haptics.playSuccess();
    showToast('success', `Saved “${profile.name}”`);
    return true;
  }

  function saveDraftAs() {
    const openProfile = storage.getOpenProfile();
    return askName({
      title: openProfile ? 'Save as a new profile' : 'Save profile',
      confirmLabel: 'Save',
      initialName: openProfile ? storage.suggestCopyName(openProfile.name) : '',
      storeName: (name, option) => runSave(() => storage.saveProfileAs(name, option)),
    });
  }

  function saveDraft() {
    return storage.getOpenProfile() ? runSave(storage.saveProfile) : saveDraftAs();
  }

  /** Resolves to true when the draft may be replaced by `nextProfileId`, or by a blank profile if that is null. */
  async function confirmReplaceDraft(nextProfileId: string | null) {
    if (!storage.hasUnsavedChanges()) return true;
    const openProfile = storage.getOpenProfile();
    const choice = await openOverlay<DiscardChoice>((close) => (
      <DiscardDialog
        profileName={openProfile?.name ?? null}
        // Reopening the open profile is a revert, which saving first would defeat.
        canSave={openProfile?.id !== nextProfileId}
        onChoose={close}
      />
    ));
    return choice === 'SAVE' ? saveDraft() : choice === 'DISCARD';
  }

  return { saveDraft, saveDraftAs, confirmReplaceDraft };
}
