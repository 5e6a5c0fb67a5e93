import { Button } from '../Button';
import { Dialog } from './Dialog';
import { useOpenOverlay } from './OverlayContext';

interface Message {
  title: string;
  message: string;
}

interface Question extends Message {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function useDialogs() {
  const openOverlay = useOpenOverlay();

  async function askConfirmation({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
  }: Question) {
    const isConfirmed = await openOverlay<boolean>((close) => (
      <Dialog
        title={title}
        message={message}
        actions={
          <>
            <Button label={cancelLabel} variant="secondary" onPress={() => close(false)} className="grow" />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => close(true)}
              className="grow"
            />
          </>
        }
      />
    ));
    return isConfirmed === true;
  }

  function showMessage({ title, message }: Message) {
    return openOverlay((close) => (
      <Dialog
        title={title}
        message={message}
        actions={<Button label="OK" onPress={() => close()} className="grow" />}
      />
    ));
  }

  return { askConfirmation, showMessage };
}
