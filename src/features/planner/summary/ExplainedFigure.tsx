import type { ReactNode } from 'react';
import type { Explanation, ExplanationSource } from '../../../components/explanations/explanation';
import { ExplanationSheet } from '../../../components/explanations/ExplanationSheet';
import { useStorage } from '../../../storage';
import { useOpenOverlay } from '../../../ui/overlay/OverlayContext';
import { Touchable } from '../../../ui/Touchable';

export type Explain = (source: ExplanationSource) => Explanation;

interface ExplainedFigureProps {
  accessibilityLabel: string;
  explain: Explain;
  /** The figure's share of its row. */
  flexGrow?: number;
  children: ReactNode;
}

/** A summary figure that opens its explanation, which is built only then. */
export function ExplainedFigure({
  accessibilityLabel,
  explain,
  flexGrow = 1,
  children,
}: ExplainedFigureProps) {
  const storage = useStorage();
  const openOverlay = useOpenOverlay();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint="Shows how it is worked out"
      onPress={() => openOverlay(() => <ExplanationSheet explanation={explain(storage.getPlanState())} />)}
      className="min-h-11 basis-0 justify-center"
      style={{ flexGrow }}
    >
      {children}
    </Touchable>
  );
}
