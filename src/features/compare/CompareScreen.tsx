import { Screen } from '../../ui/Screen';

export function CompareScreen() {
  return <Screen title="Compare">{null}</Screen>;
}
