// This directory runs in the page. runApp bundles it and injects it before the app loads.
import { findLayoutProblems } from './findLayoutProblems';
import { emulateNativeLayout, setTextScale } from './nativeLayout';
import { waitUntilSettled } from './waitUntilSettled';

const harness = { findLayoutProblems, setTextScale, waitUntilSettled };

declare global {
  interface Window {
    harness: typeof harness;
  }
}

window.harness = harness;
emulateNativeLayout();
