import type { ScreenState } from '../harness/screenState';

export const PLANNER_STATES: ScreenState[] = [{ name: 'planner-first-launch' }];
