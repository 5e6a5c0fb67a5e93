import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import Stamp from 'lucide-react-native/icons/stamp';
import Tag from 'lucide-react-native/icons/tag';
import { Fragment } from 'react';
import { View } from 'react-native';
import { listRuleChanges } from '../../../components/rules/listRuleChanges';
import { RULE_GROUPS, type RuleGroupId } from '../../../components/rules/ruleGroups';
import { useRuleSet } from '../../../storage';
import { Card, Divider } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import type { IconGlyph } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { SettingsSection } from '../SettingsSection';

const CATEGORIES = ['Loan rules', 'Stamp duties', 'Other rules'] as const;

const GROUP_ROWS: Record<RuleGroupId, { category: (typeof CATEGORIES)[number]; glyph: IconGlyph }> = {
  LTV: { category: 'Loan rules', glyph: Landmark },
  INCOME_TESTS: { category: 'Loan rules', glyph: Scale },
  TENURE: { category: 'Loan rules', glyph: CalendarClock },
  HDB_LOAN: { category: 'Loan rules', glyph: Building2 },
  BSD: { category: 'Stamp duties', glyph: Stamp },
  ABSD: { category: 'Stamp duties', glyph: Layers },
  SSD: { category: 'Stamp duties', glyph: Tag },
  CPF: { category: 'Other rules', glyph: PiggyBank },
  ELIGIBILITY: { category: 'Other rules', glyph: BadgeCheck },
  FEES: { category: 'Other rules', glyph: ReceiptText },
};

const GROUP_IDS = Object.keys(GROUP_ROWS) as RuleGroupId[];

function RuleGroupRow({ groupId }: { groupId: RuleGroupId }) {
  const navigation = useNavigation();
  const ruleSet = useRuleSet();
  const { title, getSummary, sections } = RULE_GROUPS[groupId];
  const changeCount = listRuleChanges(ruleSet, sections).length;
  return (
    <ListRow
      glyph={GROUP_ROWS[groupId].glyph}
      title={title}
      subtitle={getSummary(ruleSet)}
      accessory={
        changeCount > 0 && (
          <View role="img" aria-label={`${changeCount} edited`}>
            <Chip tone="warning" glyph={Pencil} label={String(changeCount)} />
          </View>
        )
      }
      onPress={() => navigation.navigate('RuleGroup', { groupId })}
    />
  );
}

export function RuleGroupList() {
  return CATEGORIES.map((category) => (
    <SettingsSection key={category} title={category}>
      <Card>
        {GROUP_IDS.filter((groupId) => GROUP_ROWS[groupId].category === category).map((groupId, index) => (
          <Fragment key={groupId}>
            {index > 0 && <Divider className="ml-16" />}
            <RuleGroupRow groupId={groupId} />
          </Fragment>
        ))}
      </Card>
    </SettingsSection>
  ));
}
