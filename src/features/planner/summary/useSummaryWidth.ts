import { useWindowDimensions } from 'react-native';
import { CARD_PADDING, SCREEN_MARGIN } from '../../../ui/tokens';

/** The width inside the summary card's padding. */
export function useSummaryWidth(): number {
  return useWindowDimensions().width - 2 * (SCREEN_MARGIN + CARD_PADDING);
}
