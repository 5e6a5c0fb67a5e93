import { View } from 'react-native';
import { formatTimestamp } from '../../../format/date';
import { formatCount } from '../../../format/number';
import type { RestorePreview } from '../../../storage';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/overlay/Dialog';
import { Text } from '../../../ui/Text';
import { TONES, type Tone } from '../../../ui/tones';
import { listAdditions, listReplacements, type RestoreChange } from './describeRestore';

export type RestoreChoice = 'ADD' | 'ADD_AND_REPLACE' | 'CANCEL';

function ChangeList({ title, tone, changes }: { title: string; tone: Tone; changes: RestoreChange[] }) {
  if (changes.length === 0) return null;
  const { className, color } = TONES[tone];
  return (
    <View className={`gap-1.5 rounded-[14px] p-3 ${className}`}>
      <Text size="label" weight="semibold" color={color}>
        {title}
      </Text>
      {changes.map(({ label, detail }) => (
        <View key={label}>
          <Text weight="medium">{label}</Text>
          {detail !== undefined && (
            <Text size="label" color="secondary">
              {detail}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

interface RestoreDialogProps {
  /** When the backup was made, as an ISO timestamp. */
  createdAt: string;
  preview: RestorePreview;
  onChoose: (choice: RestoreChoice) => void;
}

export function RestoreDialog({ createdAt, preview, onChoose }: RestoreDialogProps) {
  const additions = listAdditions(preview);
  const replacements = listReplacements(preview);
  const { unchangedProfileCount } = preview;
  const unchangedNote =
    unchangedProfileCount > 0
      ? ` ${formatCount(unchangedProfileCount, 'profile is', 'profiles are')} already on this phone.`
      : '';
  return (
    <Dialog
      title="Restore this backup?"
      message={`Made on ${formatTimestamp(createdAt)}.${unchangedNote}`}
      topAction={
        additions.length > 0 &&
        replacements.length > 0 && <Button label="Add only what’s new" onPress={() => onChoose('ADD')} />
      }
      actions={
        <>
          <Button label="Cancel" variant="secondary" onPress={() => onChoose('CANCEL')} className="grow" />
          {replacements.length > 0 ? (
            <Button
              label={additions.length > 0 ? 'Add and replace' : 'Replace'}
              variant="danger"
              onPress={() => onChoose('ADD_AND_REPLACE')}
              className="grow"
            />
          ) : (
            <Button label="Restore" onPress={() => onChoose('ADD')} className="grow" />
          )}
        </>
      }
    >
      <ChangeList title="Would replace yours" tone="warning" changes={replacements} />
      <ChangeList title="Will be added" tone="success" changes={additions} />
    </Dialog>
  );
}
