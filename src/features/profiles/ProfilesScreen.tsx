import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { filterProfiles } from '../../components/filterProfiles';
import { NoProfileMatch } from '../../components/NoProfileMatch';
import { useProfiles } from '../../storage';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { ProfileList } from './ProfileList';
import { useProfileCommands } from './useProfileCommands';

export function ProfilesScreen() {
  const navigation = useNavigation();
  const profiles = useProfiles();
  const { showPlanner, startBlankProfile, runCommand } = useProfileCommands();
  const [query, setQuery] = useState('');
  const hasProfiles = profiles.length > 0;
  // The search field leaves with the last profile, and its query must not hide the next one.
  if (!hasProfiles && query !== '') setQuery('');

  const emptyState = hasProfiles ? (
    <NoProfileMatch query={query} onClear={() => setQuery('')} />
  ) : (
    <EmptyState
      glyph={UsersRound}
      title="Keep each plan here"
      message="No saved profiles yet — save one from Planner."
    >
      <Button label="Go to Planner" onPress={showPlanner} />
    </EmptyState>
  );

  return (
    <Screen
      title="Profiles"
      actions={
        <>
          <Button label="Compare" variant="plain" isCompact onPress={() => navigation.navigate('Compare')} />
          <IconButton glyph={Plus} size={24} accessibilityLabel="New profile" onPress={startBlankProfile} />
        </>
      }
    >
      {hasProfiles && (
        <View className="px-4 pb-3">
          <SearchField label="Search by name" query={query} onChange={setQuery} />
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ProfileList
          profiles={filterProfiles(profiles, query)}
          emptyState={emptyState}
          onCommand={runCommand}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}
