import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/overlay/Dialog';

export type DiscardChoice = 'SAVE' | 'DISCARD' | 'CANCEL';

interface DiscardDialogProps {
  /** null for a profile that was never saved. */
  profileName: string | null;
  canSave: boolean;
  onChoose: (choice: DiscardChoice) => void;
}

export function DiscardDialog({ profileName, canSave, onChoose }: DiscardDialogProps) {
  const subject = profileName === null ? 'The new profile in Planner' : `“${profileName}”`;
  return (
    <Dialog
      title="Discard changes?"
      message={`${subject} has unsaved changes.`}
      actions={
        <View className="grow gap-2">
          {canSave && <Button label="Save first" onPress={() => onChoose('SAVE')} />}
          <View className="flex-row flex-wrap-reverse gap-2">
            <Button label="Cancel" variant="secondary" onPress={() => onChoose('CANCEL')} className="grow" />
            <Button label="Discard" variant="danger" onPress={() => onChoose('DISCARD')} className="grow" />
          </View>
        </View>
      }
    />
  );
}
