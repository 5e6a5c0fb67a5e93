import { MAX_COMPACT_FONT_SCALE } from '../../ui/tokens';
import { useCardContentWidth } from '../../ui/useCardContentWidth';

export const COLUMN_GAP = 8;

export interface ColumnFit {
  /** At most 1. */
  fitScale: number;
  /** At least 1. */
  maxFontSizeMultiplier: number;
}

/** How far text that is `contentWidth` points wide must shrink, or may grow, in one of `columnCount` columns. */
export function useColumnFit(columnCount: number, contentWidth: number): ColumnFit {
  const rowWidth = useCardContentWidth();
  const scale = (rowWidth - COLUMN_GAP * (columnCount - 1)) / columnCount / contentWidth;
  return {
    fitScale: Math.min(1, scale),
    maxFontSizeMultiplier: Math.min(MAX_COMPACT_FONT_SCALE, Math.max(1, scale)),
  };
}
