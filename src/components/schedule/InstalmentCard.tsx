import { View } from 'react-native';
import { Card, Divider } from '../../ui/Card';
import { Money } from '../../ui/Money';
import { Text } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/tokens';
import { FundingBar } from '../FundingBar';
import type { Instalments } from './describeInstalments';

function LoanTotal({ label, amount }: { label: string; amount: number }) {
  return (
    <View accessible role="group" className="flex-1">
      <Text size="label" color="secondary">
        {label}
      </Text>
      <Money amount={amount} size="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} />
    </View>
  );
}

export function InstalmentCard({ instalments }: { instalments: Instalments }) {
  const { headline, payment, loanAmount, totalInterest } = instalments;
  return (
    <Card className="gap-3 p-4">
      <View accessible role="group" className="gap-2.5">
        <View>
          <Text size="label" color="secondary">
            {headline}
          </Text>
          <Money amount={payment.amount} size="display" weight="bold" />
        </View>
        <FundingBar funding={payment.funding} />
        {payment.notes.map((note) => (
          <Text key={note} size="label" color="secondary">
            {note}
          </Text>
        ))}
      </View>
      <Divider />
      <View className="flex-row gap-2">
        <LoanTotal label="Loan" amount={loanAmount} />
        <LoanTotal label="Total interest" amount={totalInterest} />
      </View>
    </Card>
  );
}
