import { use } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeypadLayoutContext } from '../../../ui/keypad/KeypadContext';
import { CashFigures } from './CashFigures';
import { LoanFigures } from './LoanFigures';
import { RatioFigures } from './RatioFigures';
import { StatusRow } from './StatusRow';

/** Below this height, the whole card and the keypad leave no room for the edited row. */
const UNFOLDED_MIN_WINDOW_HEIGHT = 800;

/** Its height depends on no figure, so that a slider never moves under a finger. */
export function SummaryCard() {
  const { height } = useWindowDimensions();
  const isFolded = use(KeypadLayoutContext).isOpen && height < UNFOLDED_MIN_WINDOW_HEIGHT;
  return (
    <View className="mx-4 mb-3 rounded-card bg-summary px-4 pb-2 pt-1">
      <StatusRow />
      <LoanFigures isFolded={isFolded} />
      {!isFolded && (
        <>
          <RatioFigures />
          <CashFigures />
        </>
      )}
    </View>
  );
}
