// This directory runs in the page. runApp bundles it and injects it before the app loads.
import { findLayoutProblems } from './findLayoutProblems';
import { emulateNativeLayout } from './nativeLayout';
import { setFontScale } from './setFontScale';
import { startFrameTimer } from './startFrameTimer';
import { waitUntilSettled } from './waitUntilSettled';

const harness = { findLayoutProblems, setFontScale, startFrameTimer, waitUntilSettled };

declare global {
  interface Window {
    harness: typeof harness;
  }
}

window.harness = harness;
emulateNativeLayout();
