import { useState } from 'react';
import { View } from 'react-native';
import { StatusChip } from '../../components/StatusChip';
import { usePlanStateWhileFocused } from '../../components/usePlanStateWhileFocused';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { FundsTab } from './FundsTab';
import { InstalmentsTab } from './InstalmentsTab';
import { PaymentsTab } from './PaymentsTab';

const TAB_OPTIONS = [
  { value: 'PAYMENTS', label: 'Payments' },
  { value: 'FUNDS', label: 'Funds' },
  { value: 'INSTALMENTS', label: 'Instalments' },
] as const;

type ScheduleTab = (typeof TAB_OPTIONS)[number]['value'];

export function ScheduleScreen() {
  const planState = usePlanStateWhileFocused();
  const { plan } = planState;
  const [tab, setTab] = useState<ScheduleTab>('PAYMENTS');
  return (
    <Screen
      title="Schedule"
      actions={
        <View className="pr-1.5">
          <StatusChip status={plan.affordabilityStatus} />
        </View>
      }
    >
      <View className="px-4 pb-3">
        <SegmentedControl
          role="tab"
          accessibilityLabel="Schedule view"
          options={TAB_OPTIONS}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'PAYMENTS' && <PaymentsTab plan={plan} />}
      {tab === 'FUNDS' && <FundsTab plan={plan} />}
      {tab === 'INSTALMENTS' && <InstalmentsTab planState={planState} />}
    </Screen>
  );
}
