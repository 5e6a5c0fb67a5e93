import { useWindowDimensions } from 'react-native';
import { CARD_PADDING, SCREEN_MARGIN } from './tokens';

/** The width inside the padding of a card that spans the screen. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 2 * (SCREEN_MARGIN + CARD_PADDING);
}
