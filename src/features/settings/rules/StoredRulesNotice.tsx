import { BUILT_IN_RULE_SET } from '../../../domain';
import { formatDate } from '../../../format/date';
import { useRulesStatus, type UnreadableReason } from '../../../storage';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { useResetRules } from './useResetRules';

const UNREADABLE_MESSAGES: Record<UnreadableReason, string> = {
  CORRUPT: 'They are damaged, so the built-in rules apply. Reset the rules before you edit them again.',
  INVALID_VALUE:
    'One of their values isn’t allowed, so the built-in rules apply. Reset the rules before you edit them again.',
  NEWER_VERSION:
    'A newer version of the app saved them, so the built-in rules apply. Update the app to use them, or reset the rules.',
};

/** Shown while the stored rules are unreadable, or older than the built-in rules. */
export function StoredRulesNotice() {
  const { unreadableReason, hasNewerBuiltInRules } = useRulesStatus();
  const resetRules = useResetRules();
  if (unreadableReason !== null) {
    return (
      <Notice
        tone="danger"
        title="Your edited rules can’t be read."
        message={UNREADABLE_MESSAGES[unreadableReason]}
      />
    );
  }
  if (!hasNewerBuiltInRules) return null;
  return (
    <Notice
      tone="warning"
      title="Newer built-in rules are available."
      message={`They apply from ${formatDate(BUILT_IN_RULE_SET.effectiveFrom)}. Your edited copy of the older rules stays in use until you switch.`}
    >
      <Button label="Use the newer rules" isCompact onPress={resetRules} className="self-start" />
    </Notice>
  );
}
