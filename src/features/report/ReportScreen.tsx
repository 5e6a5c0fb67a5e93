import { Screen } from '../../ui/Screen';

export function ReportScreen() {
  return <Screen title="Report">{null}</Screen>;
}
