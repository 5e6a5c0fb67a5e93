import { View } from 'react-native';
import type { SaleProceeds } from '../../domain';
import { formatMoney } from '../../format/number';
import { fitFontSize } from '../../ui/fitFontSize';
import { estimateMoneyWidthEm, Money } from '../../ui/Money';
import { Text } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/tokens';
import { useCardContentWidth } from '../../ui/useCardContentWidth';

const COLUMN_GAP = 12;

interface ResultFigureProps {
  label: string;
  amount: number;
  fontSize: number;
  isDeficit?: boolean;
}

function ResultFigure({ label, amount, fontSize, isDeficit }: ResultFigureProps) {
  return (
    <View accessible role="group" aria-label={`${label}, ${formatMoney(amount)}`} className="flex-1">
      <Text
        size="caption"
        color={isDeficit ? 'summary-danger' : 'summary-secondary'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
      <Money
        amount={amount}
        size="display"
        weight="bold"
        color={isDeficit ? 'summary-danger' : 'summary-primary'}
        signColor={isDeficit ? 'summary-danger' : 'summary-secondary'}
        fontSize={fontSize}
        maxFontSizeMultiplier={1}
        className="h-9"
      />
    </View>
  );
}

/** Pinned. Its height depends on no figure, so that a slider never moves under a finger. */
export function ResultCard({ proceeds: { netCash, deficit, cpfRefund } }: { proceeds: SaleProceeds }) {
  const columnWidth = (useCardContentWidth() - COLUMN_GAP) / 2;
  const widestFigureEm = estimateMoneyWidthEm(Math.max(netCash, deficit, cpfRefund));
  const fontSize = fitFontSize('display', widestFigureEm, columnWidth);
  return (
    <View className="mx-4 mb-3 flex-row rounded-card bg-summary px-4 pb-3 pt-3.5" style={{ gap: COLUMN_GAP }}>
      {deficit > 0 ? (
        <ResultFigure label="Deficit" amount={deficit} fontSize={fontSize} isDeficit />
      ) : (
        <ResultFigure label="Net cash" amount={netCash} fontSize={fontSize} />
      )}
      <ResultFigure label="CPF refund" amount={cpfRefund} fontSize={fontSize} />
    </View>
  );
}
