import { Dimensions } from 'react-native';

/** A browser always reports a `fontScale` of 1. Call before the first render, so that this listener runs first. */
export function reportPreviewFontScale(): void {
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = window.previewControls?.fontScale ?? 1;
  });
}
