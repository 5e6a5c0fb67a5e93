import Landmark from 'lucide-react-native/icons/landmark';
import { ScrollView } from 'react-native';
import { describeTenureCut } from '../../components/explanations/explainMaxLoan';
import { RuleDateFooter } from '../../components/RuleDateFooter';
import { describeInstalments, type Instalments } from '../../components/schedule/describeInstalments';
import { InstalmentCard } from '../../components/schedule/InstalmentCard';
import { RepaymentChart } from '../../components/schedule/RepaymentChart';
import { TableCard } from '../../components/schedule/TableCard';
import { useTableLayout } from '../../components/schedule/useTableLayout';
import type { Plan } from '../../domain';
import type { PlanState } from '../../storage';
import { EmptyState } from '../../ui/EmptyState';
import { EligibilityNotice } from './PlanNotices';
import { TableScrollView } from './TableScrollView';
import { YearRow } from './YearRow';

function describeMissingLoan(planState: PlanState): string {
  const { maxLoan, tenureYears } = planState.plan;
  if (maxLoan > 0) return 'Your own funds pay the whole price. To borrow, set a loan amount in Planner.';
  const reason = tenureYears === 0 ? describeTenureCut(planState) : 'No loan is possible.';
  return `${reason} Tap Max loan in Planner to see each limit.`;
}

function NoLoan({ planState }: { planState: PlanState }) {
  return (
    <ScrollView contentContainerClassName="grow gap-3 px-4 pb-4">
      <EligibilityNotice plan={planState.plan} />
      <EmptyState glyph={Landmark} title="No loan, no instalments" message={describeMissingLoan(planState)} />
      <RuleDateFooter />
    </ScrollView>
  );
}

function LoanRepayment({ plan, instalments }: { plan: Plan; instalments: Instalments }) {
  const { steps, years, yearTable, yearNote, rateRises } = instalments;
  const layout = useTableLayout(yearTable);
  const cards = (
    <>
      <EligibilityNotice plan={plan} />
      <InstalmentCard instalments={instalments} />
      {steps && <TableCard {...steps} />}
      <RepaymentChart years={years} />
      <TableCard {...rateRises} />
    </>
  );
  return (
    <TableScrollView introduction={cards} table={yearTable} layout={layout} notes={[yearNote]}>
      {years.map((year) => (
        <YearRow key={year.yearNumber} year={year} table={yearTable} layout={layout} />
      ))}
    </TableScrollView>
  );
}

export function InstalmentsTab({ planState }: { planState: PlanState }) {
  const instalments = describeInstalments(planState.plan);
  if (!instalments) return <NoLoan planState={planState} />;
  return <LoanRepayment plan={planState.plan} instalments={instalments} />;
}
