import { ScrollView } from 'react-native';
import { RuleDateFooter } from '../../components/RuleDateFooter';
import { describeInstalments } from '../../components/schedule/describeInstalments';
import {
  describeStageDates,
  describeStages,
  describeTotalPayment,
} from '../../components/schedule/describePayments';
import { Footnotes } from '../../components/schedule/Footnotes';
import { PaymentCard } from '../../components/schedule/PaymentCard';
import { PaymentTimeline } from '../../components/schedule/PaymentTimeline';
import type { Plan } from '../../domain';
import { EligibilityNotice, ShortfallNotice } from './PlanNotices';

export function PaymentsTab({ plan }: { plan: Plan }) {
  const stages = describeStages(plan);
  const instalments = describeInstalments(plan);
  return (
    <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
      <EligibilityNotice plan={plan} />
      <ShortfallNotice plan={plan} />
      <PaymentTimeline payments={instalments ? [...stages, instalments.payment] : stages} />
      <PaymentCard payment={describeTotalPayment(plan)} />
      <Footnotes notes={[describeStageDates(plan)]} />
      <RuleDateFooter />
    </ScrollView>
  );
}
