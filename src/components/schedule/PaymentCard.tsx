import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { formatNumber } from '../../format/number';
import { Icon } from '../../ui/Icon';
import { Money } from '../../ui/Money';
import { Text } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/tokens';
import { FundingBar } from '../FundingBar';
import type { Payment, PaymentPart } from './describePayments';
import type { Warning } from './describeShortfall';

function PartList({ parts }: { parts: PaymentPart[] }) {
  return (
    <View className="gap-1">
      {parts.map(({ label, amount }) => (
        <View key={label} className="flex-row gap-3">
          <Text size="label" color="secondary" className="flex-1">
            {label}
          </Text>
          <Text size="label" isTabular>
            {formatNumber(amount)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function ShortfallMessage({ shortfall }: { shortfall: Warning }) {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-px">
        <Icon glyph={CircleAlert} size={16} color="danger" />
      </View>
      <Text size="label" color="danger" className="flex-1">
        <Text size="label" weight="semibold" color="danger">
          {shortfall.title}
        </Text>
        {` ${shortfall.message}`}
      </Text>
    </View>
  );
}

export function PaymentCard({ payment }: { payment: Payment }) {
  const { title, subtitle, amount, parts, funding, shortfall, notes } = payment;
  return (
    <View
      accessible
      role="group"
      className={`gap-2.5 rounded-card px-4 py-3.5 ${shortfall ? 'bg-danger-subtle' : 'bg-surface'}`}
    >
      <View>
        <View className="flex-row items-baseline gap-2">
          <Text weight="semibold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="flex-1">
            {title}
          </Text>
          {/* Unscaled, it is as large as the scaled title, and leaves the title's longest word room. */}
          <Money amount={amount} size="title" maxFontSizeMultiplier={1} />
        </View>
        <Text size="label" color="secondary">
          {subtitle}
        </Text>
      </View>
      {parts.length > 0 && <PartList parts={parts} />}
      <FundingBar funding={funding} />
      {shortfall && <ShortfallMessage shortfall={shortfall} />}
      {notes.map((note) => (
        <Text key={note} size="label" color="secondary">
          {note}
        </Text>
      ))}
    </View>
  );
}
