import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

interface FailureScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
  isBusy?: boolean;
}

export function FailureScreen({ title, message, actionLabel, onAction, isBusy }: FailureScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      className="flex-1 bg-background"
      contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <EmptyState glyph={TriangleAlert} tone="danger" title={title} message={message}>
        <Button label={actionLabel} onPress={onAction} isBusy={isBusy} />
      </EmptyState>
    </ScrollView>
  );
}
