import { useStorage } from '../../storage';
import { useOpenOverlay } from '../../ui/overlay/OverlayContext';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { NameDialog, type NameRequest } from './NameDialog';

interface UniqueNameRequest extends Omit<NameRequest, 'onSubmit'> {
  /** The profile being renamed, whose own name is no conflict. */
  ownProfileId?: string;
  storeName: (name: string, option: { shouldOverwrite: boolean }) => Promise<boolean>;
}

/** Returns a function that asks for a name, and before overwriting another profile. It resolves to whether the name was stored. */
export function useNameDialog() {
  const storage = useStorage();
  const openOverlay = useOpenOverlay();
  const { askConfirmation } = useDialogs();

  return async function askName({ ownProfileId, storeName, ...request }: UniqueNameRequest) {
    async function submitName(name: string) {
      const existingProfile = storage.findProfileByName(name);
      if (!existingProfile || existingProfile.id === ownProfileId)
        return storeName(name, { shouldOverwrite: false });
      const isConfirmed = await askConfirmation({
        title: 'Overwrite this profile?',
        message: `You already have a profile named “${existingProfile.name}”. Its saved figures will be replaced.`,
        confirmLabel: 'Overwrite',
        isDestructive: true,
      });
      return isConfirmed && storeName(name, { shouldOverwrite: true });
    }

    const isStored = await openOverlay<boolean>((close) => (
      <NameDialog {...request} onSubmit={submitName} onClose={close} />
    ));
    return isStored === true;
  };
}
