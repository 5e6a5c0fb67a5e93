import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Save from 'lucide-react-native/icons/save';
import { useHasUnsavedChanges } from '../../storage';
import { HeaderAction } from '../../ui/HeaderAction';
import { useKeypad } from '../../ui/keypad/KeypadContext';
import { useSettledValue } from '../../ui/slider/activeDrag';
import { useExclusiveAction } from '../../ui/useExclusiveAction';
import { useDraftActions } from './useDraftActions';

export function SaveActions() {
  const hasUnsavedChanges = useSettledValue(useHasUnsavedChanges());
  const { saveDraft, saveDraftAs } = useDraftActions();
  const { closeKeypad } = useKeypad();
  const runExclusively = useExclusiveAction();

  function startSave(save: () => Promise<boolean>) {
    // Commits a pending entry. A screen reader presses without the touch that otherwise does so.
    closeKeypad();
    runExclusively(save);
  }

  return (
    <>
      <HeaderAction
        glyph={Save}
        label="Save"
        badgeLabel={hasUnsavedChanges ? 'unsaved changes' : undefined}
        onPress={() => startSave(saveDraft)}
      />
      <HeaderAction glyph={CopyPlus} label="Save As" onPress={() => startSave(saveDraftAs)} />
    </>
  );
}
