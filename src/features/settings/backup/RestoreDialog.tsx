import { View } from 'react-native';
import { formatTimestamp } from '../../../format/date';
import { formatCount } from '../../../format/number';
import type { RestorePreview } from '../../../storage';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/overlay/Dialog';
import { Text } from '../../../ui/Text';
import { TONES, type Tone } from '../../../ui/tones';
import { listAdditions, listReplacements } from './describeRestore';

export type RestoreChoice = 'ADD' | 'ADD_AND_REPLACE' | 'CANCEL';

function ChangeList({ title, tone, lines }: { title: string; tone: Tone; lines: string[] }) {
  if (lines.length === 0) return null;
  const { className, color } = TONES[tone];
  return (
    <View className={`gap-0.5 rounded-[14px] p-3 ${className}`}>
      <Text size="label" weight="semibold" color={color}>
        {title}
      </Text>
      {lines.map((line) => (
        <Text key={line} size="label">
          {line}
        </Text>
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
      actions={
        <View className="grow gap-2">
          {additions.length > 0 && replacements.length > 0 && (
            <Button label="Add only what’s new" onPress={() => onChoose('ADD')} />
          )}
          <View className="flex-row flex-wrap-reverse gap-2">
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
          </View>
        </View>
      }
    >
      <ChangeList title="Will be added" tone="success" lines={additions} />
      <ChangeList title="Would replace yours" tone="warning" lines={replacements} />
    </Dialog>
  );
}
