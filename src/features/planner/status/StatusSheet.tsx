import { describeEligibilityIssue } from '../../../components/describeEligibilityIssue';
import { StatusChip } from '../../../components/StatusChip';
import { usePlanSelector } from '../../../storage';
import { Sheet } from '../../../ui/overlay/Sheet';
import { Text } from '../../../ui/Text';

export function StatusSheet() {
  const plan = usePlanSelector((state) => state.plan);
  return (
    <Sheet accessibilityLabel="Status" header={<StatusChip status={plan.affordabilityStatus} />}>
      {plan.assessment.eligibilityIssues.map((issue) => (
        <Text key={issue.kind}>{describeEligibilityIssue(issue).reason}</Text>
      ))}
    </Sheet>
  );
}
