import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { COST_FIELDS } from '../../components/inputs/costFields';
import { FUNDS_FIELDS } from '../../components/inputs/fundsFields';
import { LOAN_FIELDS } from '../../components/inputs/loanFields';
import { PROPERTY_FIELDS } from '../../components/inputs/propertyFields';
import { SaveActions } from '../../components/profile-actions/SaveActions';
import { RuleDateFooter } from '../../components/RuleDateFooter';
import { SaleWorksheetLink } from '../../components/sale/SaleWorksheetLink';
import { useProfileName } from '../../storage';
import { HeaderAction } from '../../ui/HeaderAction';
import { useKeypad } from '../../ui/keypad/KeypadContext';
import { KeypadScrollView } from '../../ui/keypad/KeypadScrollView';
import { Screen } from '../../ui/Screen';
import { BuyerFields } from './inputs/BuyerFields';
import { FieldList } from './inputs/FieldList';
import {
  summariseBuyers,
  summariseCosts,
  summariseFunds,
  summariseLoan,
  summariseProperty,
} from './inputs/groupSummaries';
import { InputGroup } from './inputs/InputGroup';
import { RulesNotice } from './RulesNotice';
import { SummaryCard } from './summary/SummaryCard';

export function PlannerScreen() {
  const navigation = useNavigation();
  const profileName = useProfileName();
  const { closeKeypad } = useKeypad();

  function openReport() {
    // The report is built as it mounts, so a pending entry must be committed first.
    closeKeypad();
    navigation.navigate('Report');
  }

  return (
    <Screen
      title={profileName ?? 'New profile'}
      actions={
        <>
          <SaveActions />
          <HeaderAction glyph={FileText} label="Report" onPress={openReport} />
        </>
      }
    >
      <SummaryCard />
      <KeypadScrollView>
        <RulesNotice />
        <InputGroup title="Buyers" glyph={UsersRound} getSummary={summariseBuyers} isInitiallyOpen>
          <BuyerFields />
        </InputGroup>
        <InputGroup title="Property" glyph={Building2} getSummary={summariseProperty}>
          <FieldList title="Property" fields={PROPERTY_FIELDS} />
        </InputGroup>
        <InputGroup title="Loan" glyph={Landmark} getSummary={summariseLoan}>
          <FieldList title="Loan" fields={LOAN_FIELDS} />
        </InputGroup>
        <InputGroup title="Funds" glyph={Wallet} getSummary={summariseFunds}>
          <FieldList title="Funds" fields={FUNDS_FIELDS}>
            <SaleWorksheetLink onPress={() => navigation.navigate('SaleWorksheet')} />
          </FieldList>
        </InputGroup>
        <InputGroup title="Costs" glyph={ReceiptText} getSummary={summariseCosts}>
          <FieldList title="Costs" fields={COST_FIELDS} />
        </InputGroup>
        <RuleDateFooter />
      </KeypadScrollView>
    </Screen>
  );
}
