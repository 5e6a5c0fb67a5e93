import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RULE_GROUPS, SOURCES_CHECKED_ON } from '../../../components/rules/ruleGroups';
import { formatDate } from '../../../format/date';
import type { RootStackParamList } from '../../../navigation/routes';
import { KeypadScrollView } from '../../../ui/keypad/KeypadScrollView';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { SettingsSection } from '../SettingsSection';
import { RuleSectionCard } from './RuleSectionCard';
import { SourcesCard } from './SourcesCard';
import { StoredRulesNotice } from './StoredRulesNotice';

export function RuleGroupScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'RuleGroup'>) {
  const insets = useSafeAreaInsets();
  const { title, description, sections, sources } = RULE_GROUPS[route.params.groupId];
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <KeypadScrollView bottomInset={insets.bottom}>
        <Text color="secondary">{description}</Text>
        <StoredRulesNotice />
        {sections.map((section) => (
          <SettingsSection key={section.title} title={section.title} note={section.note}>
            <RuleSectionCard section={section} />
          </SettingsSection>
        ))}
        <SettingsSection
          title="Sources of the built-in values"
          note={`Checked on ${formatDate(SOURCES_CHECKED_ON)}.`}
        >
          <SourcesCard sources={sources} />
        </SettingsSection>
      </KeypadScrollView>
    </Screen>
  );
}
