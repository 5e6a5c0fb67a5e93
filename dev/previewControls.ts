import type { Content } from 'tinybase';

export type PreviewOperation = 'load' | 'save' | 'saveDraft' | 'print' | 'share' | 'mail';

/** A browser test sets `window.previewControls`, before the page loads or at any time after. */
export interface PreviewControls {
  /** Store content by table name (`profiles`, `draft`), used until that store is first saved. */
  seed?: Record<string, Content>;
  faults?: Partial<Record<PreviewOperation, 'fail' | 'hang'>>;
  /** Default true. */
  isMailAvailable?: boolean;
  /** Default false. */
  isMailCancelled?: boolean;
  /** The system text size that `useWindowDimensions` reports after the next resize event. Default 1. */
  fontScale?: number;
}

declare global {
  interface Window {
    previewControls?: PreviewControls;
  }
}

export async function applyFault(operation: PreviewOperation): Promise<void> {
  const fault = window.previewControls?.faults?.[operation];
  if (fault === 'fail') throw new Error(`previewControls.faults.${operation} is "fail"`);
  if (fault === 'hang') await new Promise(() => {});
}
