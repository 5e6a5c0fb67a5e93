import { View } from 'react-native';
import type { Payment } from './describePayments';
import { PaymentCard } from './PaymentCard';

function Marker({ isShort, isFirst, isLast }: { isShort: boolean; isFirst: boolean; isLast: boolean }) {
  return (
    <View className="w-3 items-center">
      <View className={`h-[23px] w-0.5 ${isFirst ? 'bg-transparent' : 'bg-neutral'}`} />
      <View className={`h-3 w-3 rounded-full ${isShort ? 'bg-danger' : 'bg-secondary'}`} />
      {!isLast && <View className="w-0.5 grow bg-neutral" />}
    </View>
  );
}

export function PaymentTimeline({ payments }: { payments: Payment[] }) {
  return (
    <View>
      {payments.map((payment, index) => {
        const isLast = index === payments.length - 1;
        return (
          <View key={payment.title} className="flex-row gap-2.5">
            <Marker isShort={payment.shortfall !== null} isFirst={index === 0} isLast={isLast} />
            <View className={`flex-1 ${isLast ? 'pb-0' : 'pb-2'}`}>
              <PaymentCard payment={payment} />
            </View>
          </View>
        );
      })}
    </View>
  );
}
