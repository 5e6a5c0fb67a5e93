import { act, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import type { Services } from '../src/services/Services';
import { buildPlanInput, type PlanInputOverrides } from './buildPlanInput';
import type { StoredData } from './buildStoredContent';
import { createFakeServices } from './createFakeServices';

/** Runs pending promises, and the timers due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app on `services`. */
export async function startApp(services: Services) {
  render(<App services={services} />);
  await advanceTime();
}

export async function restartApp(services: Services) {
  screen.unmount();
  await startApp(services);
}

/** Starts the whole app on fake services that hold `storedData`. */
export async function renderApp(storedData: StoredData = {}) {
  const services = createFakeServices(storedData);
  await startApp(services);
  return services;
}

/** Starts the whole app with an unsaved draft. */
export function renderAppWithInput(overrides: PlanInputOverrides, storedData: StoredData = {}) {
  return renderApp({ ...storedData, draft: { input: buildPlanInput(overrides) } });
}
