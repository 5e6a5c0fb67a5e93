import { usePlanSelector, type PlanState } from '../../../storage';
import { Text, type TextProps } from '../../../ui/Text';

/** The card is pinned and has two columns, so its labels grow less than other text. */
const MAX_SUMMARY_FONT_SCALE = 1.1;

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

/** A string inside a text. It subscribes by itself, so that a drag re-renders no text or view around it. */
export function LiveString({ select }: { select: (state: PlanState) => string }) {
  return usePlanSelector(select);
}
