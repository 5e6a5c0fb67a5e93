import Building from 'lucide-react-native/icons/building';
import Building2 from 'lucide-react-native/icons/building-2';
import { View } from 'react-native';
import { describeProperty, STATUS_LABELS } from '../../components/labels';
import { STATUS_TONES } from '../../components/StatusChip';
import { calculatePlan, type Profile } from '../../domain';
import { formatTimestamp } from '../../format/date';
import { formatMoney } from '../../format/number';
import { useRuleSet } from '../../storage';
import { IconTile } from '../../ui/Icon';
import { Money } from '../../ui/Money';
import { Text } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { PROFILE_ACTIONS, type ProfileCommand } from './profileActions';

const ACCESSIBILITY_ACTIONS = PROFILE_ACTIONS.map(({ name, label }) => ({ name, label }));

interface ProfileSummaryProps {
  profile: Profile;
  isOpen: boolean;
  onCommand: (command: ProfileCommand) => void;
}

/** The face of a row: name, date, price and status under the current rules. */
export function ProfileSummary({ profile, isOpen, onCommand }: ProfileSummaryProps) {
  const { affordabilityStatus } = calculatePlan(profile, useRuleSet());
  const { name, property } = profile;
  const updatedDate = formatTimestamp(profile.updatedAt);
  const statusLabel = STATUS_LABELS[affordabilityStatus];
  const details = `${describeProperty(profile)}, ${formatMoney(property.price)}, ${statusLabel}, updated ${updatedDate}`;

  function runAccessibilityAction(actionName: string) {
    const action = PROFILE_ACTIONS.find((candidate) => candidate.name === actionName);
    if (action) onCommand(action.name);
  }

  return (
    <Touchable
      aria-label={`${name}, ${isOpen ? 'open now, ' : ''}${details}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => runAccessibilityAction(nativeEvent.actionName)}
      onPress={() => onCommand('open')}
      onLongPress={() => onCommand('choose')}
      className="min-h-[72px] flex-row items-center gap-3 px-4 py-3"
    >
      <IconTile glyph={property.type === 'HDB' ? Building2 : Building} />
      <View className="flex-1">
        <View className="flex-row gap-3">
          <Text weight="semibold" numberOfLines={2} className="flex-1">
            {name}
          </Text>
          <Money amount={property.price} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} />
        </View>
        <View className="flex-row items-baseline gap-2">
          <View className="flex-1 flex-row flex-wrap gap-x-1.5">
            {isOpen && (
              <Text size="label" weight="semibold" color="accent">
                Open now
              </Text>
            )}
            <Text size="label" color="secondary">
              {updatedDate}
            </Text>
          </View>
          <Text
            size="caption"
            weight="medium"
            color={STATUS_TONES[affordabilityStatus]}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {statusLabel}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
