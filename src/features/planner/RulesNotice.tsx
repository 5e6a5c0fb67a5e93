import { useRulesStatus } from '../../storage';
import { Notice } from '../../ui/Notice';

export function RulesNotice() {
  const { isEdited, hasNewerBuiltInRules, unreadableReason } = useRulesStatus();
  if (unreadableReason !== null) {
    return (
      <Notice
        tone="warning"
        message="Your edited rules can’t be read, so these figures use the built-in rules."
      />
    );
  }
  if (!isEdited) return null;
  const newerRulesText = hasNewerBuiltInRules ? ' Newer built-in rules are available there.' : '';
  return <Notice tone="warning" message={`These figures use rules edited in Settings.${newerRulesText}`} />;
}
