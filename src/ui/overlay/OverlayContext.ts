import { createContext, use, type ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

/** Shows a `Sheet` or `Dialog`. Resolves with the value given to `close`, or undefined if it was dismissed. */
export type OpenOverlay = <Result = void>(
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

export const OpenOverlayContext = createContext<OpenOverlay | null>(null);

export function useOpenOverlay(): OpenOverlay {
  const openOverlay = use(OpenOverlayContext);
  if (!openOverlay) throw new Error('useOpenOverlay requires an OverlayProvider');
  return openOverlay;
}

interface OverlayLayer {
  progress: SharedValue<number>;
  dismiss: () => void;
  /** Open, with no overlay open above it. */
  isTopmost: boolean;
  /** A later overlay is open above this one. */
  isCovered: boolean;
}

export const OverlayLayerContext = createContext<OverlayLayer | null>(null);

/** The overlay that contains the caller. */
export function useOverlayLayer(): OverlayLayer {
  const layer = use(OverlayLayerContext);
  if (!layer) throw new Error('useOverlayLayer requires content rendered by openOverlay');
  return layer;
}
