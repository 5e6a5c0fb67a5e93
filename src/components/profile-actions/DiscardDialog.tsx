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
      topAction={canSave && <Button label="Save first" onPress={() => onChoose('SAVE')} />}
      actions={
        <>
          <Button label="Cancel" variant="secondary" onPress={() => onChoose('CANCEL')} className="grow" />
          <Button label="Discard" variant="danger" onPress={() => onChoose('DISCARD')} className="grow" />
        </>
      }
    />
  );
}
