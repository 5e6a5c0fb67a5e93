import { View } from 'react-native';
import { describeEligibilityIssue } from '../../../components/describeEligibilityIssue';
import { StatusChip } from '../../../components/StatusChip';
import type { EligibilityIssue } from '../../../domain';
import { OverlayHeading } from '../../../ui/overlay/OverlayHeading';
import { Sheet } from '../../../ui/overlay/Sheet';
import { Text } from '../../../ui/Text';

export function EligibilitySheet({ issues }: { issues: EligibilityIssue[] }) {
  return (
    <Sheet
      accessibilityLabel="Status"
      header={
        <View className="items-start gap-2">
          <StatusChip status="NOT_ELIGIBLE" />
          <OverlayHeading>The rules don’t allow this purchase</OverlayHeading>
        </View>
      }
    >
      <View className="gap-2">
        {issues.map((issue) => {
          const { reason, decidingInput } = describeEligibilityIssue(issue);
          return (
            <View key={issue.kind} accessible className="gap-1 rounded-[14px] bg-background p-3">
              <Text weight="medium">{reason}</Text>
              <Text size="label" color="secondary">
                {`Decided by: ${decidingInput}`}
              </Text>
            </View>
          );
        })}
      </View>
      <Text size="label" color="secondary">
        A lower price or more funds won’t change this. These rules don’t apply to a private home.
      </Text>
    </Sheet>
  );
}
