import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DISCLAIMER } from '../../../components/disclaimer';
import { BUILT_IN_RULE_SET } from '../../../domain';
import { formatDate } from '../../../format/date';
import { useServices } from '../../../services/ServicesContext';
import { Card } from '../../../ui/Card';
import { IconTile } from '../../../ui/Icon';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { SCREEN_MARGIN } from '../../../ui/tokens';
import { SettingsSection } from '../SettingsSection';

const PRIVACY_POINTS = [
  {
    glyph: WifiOff,
    title: 'Nothing is collected',
    text: 'The app has no account, advertising or tracking, and never uses the internet.',
  },
  {
    glyph: Share,
    title: 'You decide what is shared',
    text: 'Profiles are kept on this phone. The app passes on only the reports and backups that you share.',
  },
  {
    glyph: Smartphone,
    title: 'Your phone’s own backup',
    text:
      Platform.OS === 'ios'
        ? 'An iPhone’s device backup, to iCloud or a computer, includes your profiles.'
        : 'Your phone’s cloud backup leaves out your profiles, so use “Back up” in this app’s Settings.',
  },
];

const NOT_MODELLED = [
  'Bridging loans and deferred payment',
  'The CPF Withdrawal Limit on instalments',
  'The six months’ grace on the CPF set-aside while you sell your first home',
  'Banks’ own limits on short leases',
  'How much CPF lets you withdraw at 55',
  'Treaty stamp duty relief for a spouse',
  'HDB’s rules on owning other property, and when a resale EC opens to foreigners',
  'Whether three or more buyers are an extended family, and how HDB groups their incomes',
  'Which grants you qualify for',
  'Yearly property tax',
  'Joint buyers with separate housing loans, which a bank may add together',
];

export function AboutScreen() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { appVersion } = useServices();
  return (
    <Screen title="About" onBack={navigation.goBack}>
      <ScrollView tabIndex={0}>
        <View className="gap-3 px-4" style={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}>
          <View className="gap-1 rounded-card bg-summary p-4">
            <Text size="title" weight="bold" color="summary-primary">
              Singapore Property Loan Planner
            </Text>
            <Text size="label" color="summary-secondary">
              {`Version ${appVersion}`}
            </Text>
            <Text size="label" color="summary-secondary">
              {`Built-in rules from ${formatDate(BUILT_IN_RULE_SET.effectiveFrom)}`}
            </Text>
          </View>
          <SettingsSection title="Privacy">
            <Card className="gap-4 p-4">
              {PRIVACY_POINTS.map(({ glyph, title, text }) => (
                <View key={title} accessible className="flex-row gap-3">
                  <IconTile glyph={glyph} />
                  <View className="flex-1">
                    <Text weight="medium">{title}</Text>
                    <Text size="label" color="secondary">
                      {text}
                    </Text>
                  </View>
                </View>
              ))}
            </Card>
          </SettingsSection>
          <SettingsSection title="Disclaimer">
            <Card className="p-4">
              <Text>{DISCLAIMER}</Text>
            </Card>
          </SettingsSection>
          <SettingsSection title="What the figures leave out">
            <Card className="gap-2 p-4">
              {NOT_MODELLED.map((item) => (
                <View key={item} className="flex-row gap-2.5">
                  <Text aria-hidden color="secondary">
                    •
                  </Text>
                  <Text className="flex-1">{item}</Text>
                </View>
              ))}
            </Card>
          </SettingsSection>
        </View>
      </ScrollView>
    </Screen>
  );
}
