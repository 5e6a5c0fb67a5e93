import { View } from 'react-native';
import { describeProperty } from '../../components/labels';
import type { Profile } from '../../domain';
import { formatMoney } from '../../format/number';
import { Icon } from '../../ui/Icon';
import { OverlayHeading } from '../../ui/overlay/OverlayHeading';
import { Sheet } from '../../ui/overlay/Sheet';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { PROFILE_ACTIONS, type ProfileActionName } from './profileActions';

interface ProfileActionSheetProps {
  profile: Profile;
  onChoose: (actionName: ProfileActionName) => void;
}

export function ProfileActionSheet({ profile, onChoose }: ProfileActionSheetProps) {
  return (
    <Sheet
      accessibilityLabel={`Actions for ${profile.name}`}
      closeLabel="Cancel"
      header={
        <>
          <OverlayHeading numberOfLines={3}>{profile.name}</OverlayHeading>
          <Text size="label" color="secondary">
            {`${describeProperty(profile)} · ${formatMoney(profile.property.price)}`}
          </Text>
        </>
      }
    >
      <View>
        {PROFILE_ACTIONS.map(({ name, label, glyph }) => {
          const isDestructive = name === 'delete';
          const color = isDestructive ? 'danger' : 'primary';
          return (
            <Touchable
              key={name}
              onPress={() => onChoose(name)}
              className="min-h-[52px] flex-row items-center gap-3"
            >
              <View
                className={`h-9 w-9 items-center justify-center rounded-xl ${isDestructive ? 'bg-danger-subtle' : 'bg-muted'}`}
              >
                <Icon glyph={glyph} size={18} color={color} />
              </View>
              <Text size="heading" weight="medium" color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
