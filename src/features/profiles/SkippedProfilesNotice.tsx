import { View } from 'react-native';
import { formatCount } from '../../format/number';
import { useSkippedProfiles, type SkippedProfile, type UnreadableReason } from '../../storage';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

const MAX_LISTED_COUNT = 3;

const REASON_TEXTS: Record<UnreadableReason, string> = {
  CORRUPT: 'is damaged',
  INVALID_VALUE: 'has a value that isn’t valid',
  NEWER_VERSION: 'needs a newer version of the app',
};

function describeSkippedProfile({ name, reason }: SkippedProfile): string {
  return `${name === null ? 'One with no readable name' : `“${name}”`} ${REASON_TEXTS[reason]}.`;
}

export function SkippedProfilesNotice() {
  const skippedProfiles = useSkippedProfiles();
  const skippedCount = skippedProfiles.length;
  if (skippedCount === 0) return null;

  const lines = skippedProfiles.slice(0, MAX_LISTED_COUNT).map(describeSkippedProfile);
  if (skippedCount > MAX_LISTED_COUNT) lines.push(`And ${skippedCount - MAX_LISTED_COUNT} more.`);
  return (
    <View className="mb-3">
      <Notice
        tone="warning"
        title={`${formatCount(skippedCount, 'profile')} can’t be opened.`}
        message={`${skippedCount === 1 ? 'It stays' : 'They stay'} on this phone, unchanged.`}
      >
        <Text size="label" color="warning">
          {lines.join('\n')}
        </Text>
      </Notice>
    </View>
  );
}
