import type { Page } from 'playwright-core';
import { buildPlanInput } from '../../test/buildPlanInput';
import { tapButton } from '../harness/controls';
import type { ScreenState } from '../harness/screenState';

/** No input makes a screen throw, so this breaks a built-in that the next slider calls while it renders. */
async function provokeRenderError(page: Page) {
  const round = await page.evaluateHandle('Math.round');
  await page.evaluate(`void (Math.round = () => { throw new Error('Injected render error'); })`);
  await tapButton(page, 'Property');
  await round.evaluate((original) => void Object.assign(Math, { round: original }));
  await page.getByText('Something went wrong').waitFor();
}

export const STARTUP_STATES: ScreenState[] = [
  { name: 'startup-storage-unreadable', controls: { faults: { load: 'fail' } } },
  {
    name: 'startup-restored-work',
    seed: { draft: { input: buildPlanInput({ property: { price: 900_000 } }) } },
    isTransient: true,
  },
  { name: 'startup-unexpected-error', expectedErrors: /Injected render error/, steps: provokeRenderError },
];
