import { Screen } from '../../ui/Screen';

export function ProfilesScreen() {
  return <Screen title="Profiles">{null}</Screen>;
}
