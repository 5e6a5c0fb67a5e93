import { Screen } from '../../ui/Screen';

export function ScheduleScreen() {
  return <Screen title="Schedule">{null}</Screen>;
}
