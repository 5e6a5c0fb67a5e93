import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';
import { listRuleChanges } from '../../../components/rules/listRuleChanges';
import { formatDate } from '../../../format/date';
import { formatCount } from '../../../format/number';
import { useRuleSet, useRulesStatus } from '../../../storage';
import { Chip } from '../../../ui/Chip';
import { Icon } from '../../../ui/Icon';
import { useOpenOverlay } from '../../../ui/overlay/OverlayContext';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { RuleChangesSheet } from './RuleChangesSheet';
import { useResetRules } from './useResetRules';

function ResetButton({ isDisabled }: { isDisabled: boolean }) {
  const resetRules = useResetRules();
  const color = isDisabled ? 'summary-secondary' : 'summary-primary';
  return (
    <Touchable
      disabled={isDisabled}
      onPress={resetRules}
      className={`mt-3 min-h-11 flex-row items-center justify-center gap-2 rounded-[14px] border border-summary-track px-3 ${isDisabled ? 'bg-transparent' : 'bg-summary-track'}`}
    >
      <Icon glyph={RotateCcw} size={16} color={color} />
      <Text weight="semibold" color={color}>
        Reset to built-in
      </Text>
    </Touchable>
  );
}

export function RulesStatusCard() {
  const ruleSet = useRuleSet();
  const { isEdited, unreadableReason } = useRulesStatus();
  const openOverlay = useOpenOverlay();
  const changes = listRuleChanges(ruleSet);
  return (
    <View className="rounded-card bg-summary px-4 pb-4 pt-1">
      <View className="min-h-12 flex-row items-center justify-between">
        {isEdited ? (
          <Chip size="label" tone="summary-warning" glyph={Pencil} label="Edited" />
        ) : (
          <Chip size="label" tone="summary-success" glyph={CircleCheck} label="Built-in" />
        )}
        {changes.length > 0 && (
          <Touchable
            accessibilityHint="Lists each change"
            onPress={() => openOverlay(() => <RuleChangesSheet changes={changes} />)}
            className="min-h-11 flex-row items-center gap-1 pl-3"
          >
            <Text size="label" weight="semibold" color="summary-accent">
              {formatCount(changes.length, 'change')}
            </Text>
            <Icon glyph={ChevronRight} size={16} color="summary-accent" />
          </Touchable>
        )}
      </View>
      <View accessible>
        <Text size="label" color="summary-secondary">
          Rules from
        </Text>
        <Text size="display" weight="bold" color="summary-primary" isTabular>
          {formatDate(ruleSet.effectiveFrom)}
        </Text>
      </View>
      <Text size="label" color="summary-secondary" className="mt-0.5">
        Used by every profile and report.
      </Text>
      <ResetButton isDisabled={!isEdited && unreadableReason === null} />
    </View>
  );
}
