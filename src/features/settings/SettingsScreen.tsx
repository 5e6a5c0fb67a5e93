import { useNavigation } from '@react-navigation/native';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import { ScrollView, View } from 'react-native';
import { EFFECTIVE_DATE_SECTION } from '../../components/rules/ruleGroups';
import { CURRENCY_SIGN } from '../../format/number';
import { usePreparedBy, type PreparedBy } from '../../storage';
import { Card, Divider } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BackupSection } from './backup/BackupSection';
import { RuleGroupList } from './rules/RuleGroupList';
import { RuleSectionCard } from './rules/RuleSectionCard';
import { RulesStatusCard } from './rules/RulesStatusCard';
import { StoredRulesNotice } from './rules/StoredRulesNotice';
import { SettingsSection } from './SettingsSection';

function summarisePreparedBy(preparedBy: PreparedBy | null): string {
  if (preparedBy === null) return 'Add your details to each PDF';
  return [preparedBy.name, preparedBy.agency].filter(Boolean).join(' · ') || 'Your details are on each PDF';
}

function CurrencyRow() {
  return (
    <View accessible className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      <IconTile glyph={CircleDollarSign} />
      <View className="flex-1">
        <Text weight="medium">Currency</Text>
        <Text size="label" color="secondary">
          Singapore dollars
        </Text>
      </View>
      <Text size="heading" weight="semibold" color="secondary">
        {CURRENCY_SIGN}
      </Text>
    </View>
  );
}

export function SettingsScreen() {
  const navigation = useNavigation();
  const preparedBy = usePreparedBy();
  return (
    <Screen title="Settings">
      <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
        <RulesStatusCard />
        <StoredRulesNotice />
        <RuleGroupList />
        <SettingsSection title={EFFECTIVE_DATE_SECTION.title}>
          <RuleSectionCard section={EFFECTIVE_DATE_SECTION} />
        </SettingsSection>
        <SettingsSection title="Reports">
          <Card>
            <ListRow
              glyph={IdCard}
              title="Prepared by"
              subtitle={summarisePreparedBy(preparedBy)}
              onPress={() => navigation.navigate('PreparedBy')}
            />
          </Card>
        </SettingsSection>
        <SettingsSection title="Your data">
          <BackupSection />
        </SettingsSection>
        <SettingsSection title="App">
          <Card>
            <CurrencyRow />
            <Divider className="ml-16" />
            <ListRow
              glyph={Info}
              title="About"
              subtitle="Version, privacy and disclaimer"
              onPress={() => navigation.navigate('About')}
            />
          </Card>
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}
