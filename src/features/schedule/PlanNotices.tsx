import { describeEligibilityIssue } from '../../components/describeEligibilityIssue';
import { describeFirstShortfall } from '../../components/schedule/describeShortfall';
import type { Plan } from '../../domain';
import { Notice } from '../../ui/Notice';

export function EligibilityNotice({ plan }: { plan: Plan }) {
  const reasons = plan.assessment.eligibilityIssues.map((issue) => describeEligibilityIssue(issue).reason);
  if (reasons.length === 0) return null;
  return <Notice tone="warning" title="You can’t make this purchase." message={reasons.join(' ')} />;
}

export function ShortfallNotice({ plan }: { plan: Plan }) {
  const warning = describeFirstShortfall(plan);
  return warning && <Notice tone="danger" {...warning} />;
}
