import { useWindowDimensions } from 'react-native';
import { CARD_PADDING, SCREEN_MARGIN } from '../../../ui/tokens';

/** The left column is the wider one, because the loan has more digits than the instalment. */
export const LEFT_COLUMN_SHARE = 0.54;
export const COLUMN_GAP = 12;

/** The width inside the summary card's padding. */
export function useSummaryWidth(): number {
  return useWindowDimensions().width - 2 * (SCREEN_MARGIN + CARD_PADDING);
}
