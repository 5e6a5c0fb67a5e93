// Every screen state. `npm run screenshots` captures each one, and screenStates.test.ts checks its layout and
// accessibility on every display. Each file here exports one feature's states as `<FEATURE>_STATES`, and a new
// file needs no registration. To add a state, append it to that array:
//
//   {
//     name: 'schedule-shortfall',
//     seed: seedOpenProfile({ funds: { cash: 10_000 } }),
//     steps: (page) => openTab(page, 'Schedule'),
//   }
//
// In ../harness, screenState.ts and runApp.ts define the options; controls.ts, keypad.ts and touch.ts hold the steps.
//
//   npm run screenshots -- schedule-shortfall --sheet      (--help lists the options)
//   npm run test:e2e -- schedule
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { ScreenState } from '../harness/screenState';

const loadModule = createRequire(__filename);

function loadStates(fileName: string): ScreenState[] {
  const moduleExports: Record<string, ScreenState[]> = loadModule(`./${fileName}`);
  return Object.entries(moduleExports).flatMap(([name, states]) => (name.endsWith('_STATES') ? states : []));
}

/** The states whose name contains one of `filters`, or every state if there is no filter. */
export function selectStates(filters: string[]): ScreenState[] {
  return readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('.ts') && fileName !== 'index.ts')
    .flatMap(loadStates)
    .filter(({ name }) => filters.length === 0 || filters.some((filter) => name.includes(filter)));
}
