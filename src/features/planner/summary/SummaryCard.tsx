import { use } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeypadLayoutContext } from '../../../ui/keypad/KeypadContext';
import { CashFigures } from './CashFigures';
import { LoanFigures } from './LoanFigures';
import { RatioFigures } from './RatioFigures';
import { StatusRow } from './StatusRow';

/** Below this height, the whole card and the keypad leave no room for the edited row. */
const UNFOLDED_MIN_WINDOW_HEIGHT = 800;

const HEIGHT = 226;
const FOLDED_HEIGHT = 108;

/** Its height is fixed, so that a new figure neither moves a slider under a finger nor lays out the list again. */
export function SummaryCard() {
  const { height } = useWindowDimensions();
  const isFolded = use(KeypadLayoutContext).isOpen && height < UNFOLDED_MIN_WINDOW_HEIGHT;
  return (
    <View
      className="mx-4 mb-3 rounded-card bg-summary px-4 pt-1"
      style={{ height: isFolded ? FOLDED_HEIGHT : HEIGHT }}
    >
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
