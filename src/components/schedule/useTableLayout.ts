import { useWindowDimensions } from 'react-native';
import { COMMA_WIDTH_EM, DIGIT_WIDTH_EM } from '../../ui/Money';
import { MAX_COMPACT_FONT_SCALE, TEXT_SIZES } from '../../ui/tokens';
import { useCardContentWidth } from '../../ui/useCardContentWidth';
import { listTableRows, type Table } from './table';

/** Narrower than a digit, because a heading is in a smaller size. */
const HEADING_LETTER_WIDTH_EM = 0.5;
const COLUMN_GAP_EM = 0.6;

export interface TableLayout {
  textSize: 'body' | 'label';
  maxFontSizeMultiplier: number;
  labelWidth: number;
  cellWidths: number[];
}

function estimateFigureWidthEm(text: string): number {
  const commaCount = text.split(',').length - 1;
  return (text.length - commaCount) * DIGIT_WIDTH_EM + commaCount * COMMA_WIDTH_EM;
}

/** Sizes the text and columns of a table in a full-width card, so that no figure wraps or is cut. */
export function useTableLayout(table: Table): TableLayout {
  const { labelWidthEm } = table;
  const { fontScale } = useWindowDimensions();
  const rows = listTableRows(table);
  const cellWidthsEm = table.cellHeadings.map((heading, index) => {
    const figureWidthsEm = rows.map(({ cells }) => estimateFigureWidthEm(cells[index] ?? ''));
    return COLUMN_GAP_EM + Math.max(heading.length * HEADING_LETTER_WIDTH_EM, ...figureWidthsEm);
  });
  const tableWidthEm = cellWidthsEm.reduce((sum, widthEm) => sum + widthEm, labelWidthEm);
  const maxFontSize = useCardContentWidth() / tableWidthEm;

  const textSize = maxFontSize >= TEXT_SIZES.body.fontSize ? 'body' : 'label';
  const { fontSize } = TEXT_SIZES[textSize];
  const maxFontSizeMultiplier = Math.max(1, Math.min(MAX_COMPACT_FONT_SCALE, maxFontSize / fontSize));
  const scaledFontSize = fontSize * Math.min(fontScale, maxFontSizeMultiplier);
  return {
    textSize,
    maxFontSizeMultiplier,
    labelWidth: labelWidthEm * scaledFontSize,
    cellWidths: cellWidthsEm.map((widthEm) => widthEm * scaledFontSize),
  };
}
