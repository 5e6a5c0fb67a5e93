import type { NavigatorScreenParams } from '@react-navigation/native';
import type { RuleGroupId } from '../components/rules/ruleGroups';

export type TabParamList = {
  Planner: undefined;
  Schedule: undefined;
  Profiles: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Report: undefined;
  Compare: undefined;
  RuleGroup: { groupId: RuleGroupId };
  PreparedBy: undefined;
  About: undefined;
  SaleWorksheet: undefined;
};

declare global {
  // Types every call of useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
