import { useState } from 'react';
import { View } from 'react-native';
import { findNameError } from '../../storage';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/overlay/Dialog';
import { TextField } from '../../ui/TextField';
import { useExclusiveAction } from '../../ui/useExclusiveAction';
import { describeStorageFailure } from '../describeStorageFailure';

export interface NameRequest {
  title: string;
  confirmLabel: string;
  initialName: string;
  /** Resolves to whether the name was stored. If not, the dialog stays open with the typed name. */
  onSubmit: (name: string) => Promise<boolean>;
}

interface NameDialogProps extends NameRequest {
  onClose: (isStored: boolean) => void;
}

export function NameDialog({ title, confirmLabel, initialName, onSubmit, onClose }: NameDialogProps) {
  const runExclusively = useExclusiveAction();
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const errorCode = findNameError(name);
  // An empty field is no error until the user submits it.
  const visibleErrorCode = errorCode === 'NAME_EMPTY' && !hasSubmitted ? null : errorCode;

  function submitName() {
    setHasSubmitted(true);
    if (errorCode || isBusy) return;
    runExclusively(async () => {
      setIsBusy(true);
      // After a success the dialog stays busy while it closes.
      if (await onSubmit(name)) onClose(true);
      else setIsBusy(false);
    });
  }

  return (
    <Dialog
      title={title}
      actions={
        <>
          <Button label="Cancel" variant="secondary" onPress={() => onClose(false)} className="grow" />
          <Button label={confirmLabel} isBusy={isBusy} onPress={submitName} className="grow" />
        </>
      }
    >
      <View className="mt-1">
        <TextField
          label="Profile name"
          placeholder="A client or a home"
          value={name}
          error={visibleErrorCode && describeStorageFailure({ code: visibleErrorCode })}
          onChangeText={setName}
          onSubmitEditing={submitName}
          submitBehavior="submit"
          returnKeyType="done"
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus
          selectTextOnFocus
        />
      </View>
    </Dialog>
  );
}
