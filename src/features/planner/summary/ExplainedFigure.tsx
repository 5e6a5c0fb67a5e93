import type { ReactNode } from 'react';
import type { Explanation, ExplanationSource } from '../../../components/explanations/explanation';
import { ExplanationSheet } from '../../../components/explanations/ExplanationSheet';
import { useStorage } from '../../../storage';
import { useOpenOverlay } from '../../../ui/overlay/OverlayContext';
import { Touchable } from '../../../ui/Touchable';

export type Explain = (source: ExplanationSource) => Explanation;

interface ExplainedFigureProps {
  explain: Explain;
  /** The figure's share of its row. If omitted, its content decides. */
  columnShare?: number;
  children: ReactNode;
}

/** A summary figure that opens its explanation, which is built only then. A screen reader reads its children. */
export function ExplainedFigure({ explain, columnShare, children }: ExplainedFigureProps) {
  const storage = useStorage();
  const openOverlay = useOpenOverlay();
  return (
    <Touchable
      accessibilityHint="Shows how it is worked out"
      onPress={() => openOverlay(() => <ExplanationSheet explanation={explain(storage.getPlanState())} />)}
      className="min-h-11 justify-center"
      style={columnShare ? { flexBasis: 0, flexGrow: columnShare } : { flexGrow: 1, flexShrink: 1 }}
    >
      {children}
    </Touchable>
  );
}
