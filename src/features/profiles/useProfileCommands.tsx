import { useNavigation } from '@react-navigation/native';
import { useDraftActions } from '../../components/profile-actions/useDraftActions';
import { useNameDialog } from '../../components/profile-actions/useNameDialog';
import { useRetryableWrite } from '../../components/useRetryableWrite';
import type { Profile } from '../../domain';
import { useServices } from '../../services/ServicesContext';
import { useStorage } from '../../storage';
import { useOpenOverlay } from '../../ui/overlay/OverlayContext';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { showToast } from '../../ui/toast';
import { useExclusiveAction } from '../../ui/useExclusiveAction';
import type { ProfileActionName, ProfileCommand } from './profileActions';
import { ProfileActionSheet } from './ProfileActionSheet';

export function useProfileCommands() {
  const storage = useStorage();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const { askConfirmation } = useDialogs();
  const { confirmReplaceDraft } = useDraftActions();
  const askName = useNameDialog();
  const runWrite = useRetryableWrite();
  const runExclusively = useExclusiveAction();

  function showPlanner() {
    navigation.navigate('Tabs', { screen: 'Planner' });
  }

  async function openProfile({ id }: Profile) {
    if (!(await confirmReplaceDraft(id))) return;
    await storage.openProfile(id);
    showPlanner();
  }

  async function openBlankProfile() {
    if (!(await confirmReplaceDraft(null))) return;
    await storage.openBlankProfile();
    showPlanner();
  }

  function renameProfile({ id, name }: Profile) {
    return askName({
      title: 'Rename profile',
      confirmLabel: 'Rename',
      initialName: name,
      ownProfileId: id,
      storeName: async (newName, option) =>
        (await runWrite('Couldn’t rename', () => storage.renameProfile(id, newName, option))) !== null,
    });
  }

  async function duplicateProfile({ id }: Profile) {
    const copy = await runWrite('Couldn’t duplicate', () => storage.duplicateProfile(id));
    if (copy) showToast('success', `Added “${copy.name}”`);
  }

  async function deleteProfile({ id, name }: Profile) {
    const openNote =
      storage.getOpenProfile()?.id === id ? ' It is open now, so Planner will start a blank profile.' : '';
    const isConfirmed = await askConfirmation({
      title: 'Delete this profile?',
      message: `“${name}” will be deleted for good.${openNote}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const deletedProfile = await runWrite('Couldn’t delete', () => storage.deleteProfile(id));
    if (deletedProfile) showToast('success', `Deleted “${name}”`);
  }

  const actions = { rename: renameProfile, duplicate: duplicateProfile, delete: deleteProfile };

  async function chooseAction(profile: Profile) {
    haptics.playSelection();
    const actionName = await openOverlay<ProfileActionName>((close) => (
      <ProfileActionSheet profile={profile} onChoose={close} />
    ));
    if (actionName) await actions[actionName](profile);
  }

  const commands = { ...actions, open: openProfile, choose: chooseAction };

  return {
    showPlanner,
    startBlankProfile: () => runExclusively(openBlankProfile),
    runCommand: (command: ProfileCommand, profile: Profile) =>
      runExclusively(() => commands[command](profile)),
  };
}
