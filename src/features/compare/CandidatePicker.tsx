import { useState } from 'react';
import { FlatList, KeyboardAvoidingView, View } from 'react-native';
import { filterProfiles } from '../../components/filterProfiles';
import { NoProfileMatch } from '../../components/NoProfileMatch';
import { useServices } from '../../services/ServicesContext';
import { SearchField } from '../../ui/SearchField';
import { showToast } from '../../ui/toast';
import { SCREEN_MARGIN } from '../../ui/tokens';
import { CandidateRow } from './CandidateRow';
import { MAX_COMPARED_COUNT, type Candidate } from './candidates';
import { SelectionBar } from './SelectionBar';

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN };

interface CandidatePickerProps {
  candidates: Candidate[];
  /** In column order. */
  selection: Candidate[];
  onChange: (selection: Candidate[]) => void;
  onDone: () => void;
}

export function CandidatePicker({ candidates, selection, onChange, onDone }: CandidatePickerProps) {
  const { haptics } = useServices();
  const [query, setQuery] = useState('');
  const matches = filterProfiles(candidates, query);

  function toggleCandidate(candidate: Candidate) {
    const others = selection.filter(({ id }) => id !== candidate.id);
    if (others.length === MAX_COMPARED_COUNT) {
      haptics.playWarning();
      showToast('info', 'Three is the most that fit. Remove one first.');
      return;
    }
    haptics.playSelection();
    onChange(others.length < selection.length ? others : [...selection, candidate]);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="px-4 pb-3">
        <SearchField label="Search by name" query={query} onChange={setQuery} />
      </View>
      <FlatList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item: candidate, index }) => (
          <CandidateRow
            candidate={candidate}
            columnIndex={selection.findIndex(({ id }) => id === candidate.id)}
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            onToggle={toggleCandidate}
          />
        )}
        ListEmptyComponent={<NoProfileMatch query={query} onClear={() => setQuery('')} />}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      />
      <SelectionBar selection={selection} onRemove={toggleCandidate} onDone={onDone} />
    </KeyboardAvoidingView>
  );
}
