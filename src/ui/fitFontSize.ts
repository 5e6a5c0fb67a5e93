import { TEXT_SIZES, type TextSize } from './tokens';

/** The font size of `size`, or the largest whole one at which a text `widthEm` wide fits `availableWidth`. */
export function fitFontSize(size: TextSize, widthEm: number, availableWidth: number): number {
  return Math.min(TEXT_SIZES[size].fontSize, Math.floor(availableWidth / widthEm));
}
