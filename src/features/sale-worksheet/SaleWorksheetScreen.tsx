import { useNavigation } from '@react-navigation/native';
import { RuleDateFooter } from '../../components/RuleDateFooter';
import { calculateSaleProceeds } from '../../domain';
import { useRuleSet } from '../../storage';
import { KeypadScrollView } from '../../ui/keypad/KeypadScrollView';
import { Screen } from '../../ui/Screen';
import { ApplyBar } from './ApplyBar';
import { ClearButton } from './ClearButton';
import { ResultCard } from './ResultCard';
import { useWorksheetEditor } from './useWorksheetEditor';
import { WorkingCard } from './WorkingCard';
import { WorksheetFields } from './WorksheetFields';

export function SaleWorksheetScreen() {
  const navigation = useNavigation();
  const editor = useWorksheetEditor();
  const { worksheet, isStored } = editor;
  const proceeds = calculateSaleProceeds(worksheet, useRuleSet());
  return (
    <Screen
      title="Sale worksheet"
      onBack={navigation.goBack}
      actions={isStored && <ClearButton worksheet={worksheet} />}
    >
      <ResultCard proceeds={proceeds} />
      <KeypadScrollView>
        <WorksheetFields editor={editor} proceeds={proceeds} />
        <WorkingCard worksheet={worksheet} proceeds={proceeds} />
        <RuleDateFooter />
      </KeypadScrollView>
      <ApplyBar worksheet={worksheet} onDone={navigation.goBack} />
    </Screen>
  );
}
