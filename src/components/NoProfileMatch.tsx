import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoProfileMatch({ query, onClear }: { query: string; onClear: () => void }) {
  return (
    <EmptyState
      glyph={SearchX}
      tone="neutral"
      title="No match"
      message={`No name contains “${query.trim()}”.`}
    >
      <Button label="Show all profiles" variant="tinted" onPress={onClear} />
    </EmptyState>
  );
}
