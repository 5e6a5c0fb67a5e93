import { StackActions, useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { useState } from 'react';
import { useDraftSelector, useHasUnsavedChanges, useProfileName, useProfiles } from '../../storage';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { CandidatePicker } from './CandidatePicker';
import {
  createDraftCandidate,
  createProfileCandidate,
  DRAFT_CANDIDATE_ID,
  MIN_COMPARED_COUNT,
  type Candidate,
} from './candidates';
import { Comparison } from './Comparison';

function useCandidates(): Candidate[] {
  const savedCandidates = useProfiles().map(createProfileCandidate);
  const draftInput = useDraftSelector(({ input }) => input);
  const profileName = useProfileName();
  return useHasUnsavedChanges()
    ? [createDraftCandidate(draftInput, profileName), ...savedCandidates]
    : savedCandidates;
}

/** Every candidate if there is no choice to make, and otherwise the work that is open in the Planner. */
function listInitialSelection(candidates: Candidate[], openProfileId: string | null): Candidate[] {
  const selection =
    candidates.length === MIN_COMPARED_COUNT
      ? candidates
      : candidates.filter(({ id }) => id === DRAFT_CANDIDATE_ID || id === openProfileId);
  // The first column is the baseline, so the draft follows the saved profile that it varies.
  return [...selection].reverse();
}

export function CompareScreen() {
  const navigation = useNavigation();
  const candidates = useCandidates();
  const openProfileId = useDraftSelector(({ profileId }) => profileId);
  const hasChoice = candidates.length > MIN_COMPARED_COUNT;
  const [selection, setSelection] = useState(() => listInitialSelection(candidates, openProfileId));
  const [isChoosing, setIsChoosing] = useState(hasChoice);

  if (candidates.length < MIN_COMPARED_COUNT) {
    return (
      <Screen title="Compare" onBack={navigation.goBack}>
        <EmptyState
          glyph={Columns2}
          title="Plans side by side"
          message="Save a profile and change something in the Planner, or save a second profile. Then compare them here."
        >
          <Button
            label="Go to Planner"
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Planner' }))}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title="Compare"
      onBack={navigation.goBack}
      actions={
        hasChoice &&
        !isChoosing && (
          <Button
            label="Change"
            accessibilityLabel="Change profiles"
            variant="plain"
            isCompact
            onPress={() => setIsChoosing(true)}
          />
        )
      }
    >
      {isChoosing ? (
        <CandidatePicker
          candidates={candidates}
          selection={selection}
          onChange={setSelection}
          onDone={() => setIsChoosing(false)}
        />
      ) : (
        <Comparison candidates={selection} />
      )}
    </Screen>
  );
}
