import { Text, type TextProps } from '../../../ui/Text';

/** The card is pinned and has two columns, so its labels grow less than other text. */
export const MAX_SUMMARY_FONT_SCALE = 1.1;

export function SummaryText(props: TextProps) {
  return (
    <Text
      size="caption"
      color="summary-secondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}
      {...props}
    />
  );
}
