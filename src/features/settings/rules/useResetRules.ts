import { useRetryableWrite } from '../../../components/useRetryableWrite';
import { useStorage } from '../../../storage';
import { useDialogs } from '../../../ui/overlay/useDialogs';
import { showToast } from '../../../ui/toast';

/** Returns a function that asks first, and then deletes every rule edit. */
export function useResetRules() {
  const storage = useStorage();
  const { askConfirmation } = useDialogs();
  const runWrite = useRetryableWrite();

  return async function resetRules() {
    const isConfirmed = await askConfirmation({
      title: 'Reset to built-in rules?',
      message: 'Your rule edits will be deleted. Every profile keeps its inputs and is worked out again.',
      confirmLabel: 'Reset',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await runWrite('Couldn’t reset the rules', storage.resetRules);
    if (result !== null) showToast('success', 'The built-in rules are back.');
  };
}
