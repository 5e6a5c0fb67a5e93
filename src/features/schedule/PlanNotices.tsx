import { describeIneligibility } from '../../components/describeEligibilityIssue';
import { describeFirstShortfall } from '../../components/schedule/describeShortfall';
import type { Plan } from '../../domain';
import { Notice } from '../../ui/Notice';

export function EligibilityNotice({ plan }: { plan: Plan }) {
  const warning = describeIneligibility(plan);
  return warning && <Notice tone="warning" {...warning} />;
}

export function ShortfallNotice({ plan }: { plan: Plan }) {
  const warning = describeFirstShortfall(plan);
  return warning && <Notice tone="danger" {...warning} />;
}
