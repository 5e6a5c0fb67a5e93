import { describeFundsFlow, listFundsNotes } from '../../components/schedule/describeFundsFlow';
import { TableGroups } from '../../components/schedule/TableCard';
import { useTableLayout } from '../../components/schedule/useTableLayout';
import type { Plan } from '../../domain';
import { EligibilityNotice, ShortfallNotice } from './PlanNotices';
import { TableScrollView } from './TableScrollView';

export function FundsTab({ plan }: { plan: Plan }) {
  const table = describeFundsFlow(plan);
  const layout = useTableLayout(table);
  const notices = plan.affordabilityStatus !== 'AFFORDABLE' && (
    <>
      <EligibilityNotice plan={plan} />
      <ShortfallNotice plan={plan} />
    </>
  );
  return (
    <TableScrollView introduction={notices} table={table} layout={layout} notes={listFundsNotes(plan)}>
      <TableGroups table={table} layout={layout} />
    </TableScrollView>
  );
}
