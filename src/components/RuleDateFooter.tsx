import { formatDate } from '../format/date';
import { useRuleSet, useRulesStatus } from '../storage';
import { Text } from '../ui/Text';

export function RuleDateFooter() {
  const { effectiveFrom } = useRuleSet();
  const { isEdited } = useRulesStatus();
  return (
    <Text size="caption" color="secondary" className="py-1 text-center">
      {`Rules from ${formatDate(effectiveFrom)}${isEdited ? ' · edited' : ''}`}
    </Text>
  );
}
