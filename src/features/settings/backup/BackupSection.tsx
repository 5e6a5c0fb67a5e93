import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator } from 'react-native';
import { formatCount } from '../../../format/number';
import { useProfiles, useRulesStatus, useSkippedProfiles } from '../../../storage';
import { Card, Divider } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { useColors } from '../../../ui/useColors';
import { useBackupActions } from './useBackupActions';

function describeBackupContent(profileCount: number, skippedCount: number, areRulesEdited: boolean): string {
  const profiles = profileCount > 0 ? formatCount(profileCount, 'profile') : 'Your profiles';
  const content = `${profiles}${areRulesEdited ? ' and edited rules' : ''}, in one file`;
  return skippedCount > 0 ? `${content}. Leaves out ${skippedCount} that can’t be opened.` : content;
}

export function BackupSection() {
  const colors = useColors();
  const profileCount = useProfiles().length;
  const skippedCount = useSkippedProfiles().length;
  const { isEdited } = useRulesStatus();
  const { busyAction, startBackup, startRestore } = useBackupActions();
  const spinner = <ActivityIndicator aria-label="Working" color={colors.accent} />;
  return (
    <Card>
      <ListRow
        glyph={Share}
        title="Back up"
        subtitle={describeBackupContent(profileCount, skippedCount, isEdited)}
        accessory={busyAction === 'BACK_UP' && spinner}
        onPress={startBackup}
      />
      <Divider className="ml-16" />
      <ListRow
        glyph={Download}
        title="Restore from a backup"
        subtitle="Asks before replacing anything"
        accessory={busyAction === 'RESTORE' && spinner}
        onPress={startRestore}
      />
    </Card>
  );
}
