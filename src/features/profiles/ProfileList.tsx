import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { Profile } from '../../domain';
import { useDraftSelector } from '../../storage';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/tokens';
import type { ProfileCommand } from './profileActions';
import { ProfileRow } from './ProfileRow';
import { SkippedProfilesNotice } from './SkippedProfilesNotice';

/** In screen heights. Each mounted row holds a gesture handler and a calculated plan. */
const WINDOW_SIZE = 5;

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN };

function GestureHint() {
  return (
    <Text size="caption" color="secondary" className="px-4 pt-3 text-center">
      Swipe left to rename, duplicate or delete.
    </Text>
  );
}

interface ProfileListProps {
  profiles: readonly Profile[];
  emptyState: ReactElement;
  onCommand: (command: ProfileCommand, profile: Profile) => void;
}

export function ProfileList({ profiles, emptyState, onCommand }: ProfileListProps) {
  const openProfileId = useDraftSelector((draft) => draft.profileId);
  // At most one row shows its actions.
  const [swipedProfileId, setSwipedProfileId] = useState<string | null>(null);

  function updateSwipedProfile(profileId: string, isSwiped: boolean) {
    if (isSwiped) setSwipedProfileId(profileId);
    else setSwipedProfileId((currentId) => (currentId === profileId ? null : currentId));
  }

  function runCommand(command: ProfileCommand, profile: Profile) {
    setSwipedProfileId(null);
    // A tap while a row shows its actions only hides them.
    if (command !== 'open' || swipedProfileId === null) onCommand(command, profile);
  }

  return (
    <FlatList
      data={profiles}
      keyExtractor={({ id }) => id}
      renderItem={({ item: profile, index }) => (
        <ProfileRow
          profile={profile}
          isOpen={profile.id === openProfileId}
          isSwiped={profile.id === swipedProfileId}
          isFirst={index === 0}
          isLast={index === profiles.length - 1}
          onSwipeChange={updateSwipedProfile}
          onCommand={runCommand}
        />
      )}
      ListHeaderComponent={SkippedProfilesNotice}
      ListEmptyComponent={emptyState}
      ListFooterComponent={profiles.length > 0 ? GestureHint : null}
      onScrollBeginDrag={() => setSwipedProfileId(null)}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
