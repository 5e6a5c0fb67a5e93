import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RuleDateFooter } from '../../components/RuleDateFooter';
import { createPlanState, useRuleSet } from '../../storage';
import { SCREEN_MARGIN } from '../../ui/tokens';
import { describeCandidate, type Candidate } from './candidates';
import { ColumnHeader } from './ColumnHeader';
import { compareInputs } from './compareInputs';
import { DifferingInputsCard } from './DifferingInputsCard';
import { FigureCards } from './FigureCards';
import { SharedInputsCard } from './SharedInputsCard';

export function Comparison({ candidates }: { candidates: Candidate[] }) {
  const ruleSet = useRuleSet();
  const insets = useSafeAreaInsets();
  const columns = candidates.map((candidate) => ({
    candidate,
    state: createPlanState(candidate.input, ruleSet),
  }));
  const states = columns.map(({ state }) => state);
  const names = candidates.map(describeCandidate);
  const { differing, shared } = compareInputs(states);
  return (
    <>
      <ColumnHeader
        columns={columns.map(({ candidate, state }) => ({
          candidate,
          status: state.plan.affordabilityStatus,
        }))}
      />
      <ScrollView
        tabIndex={0}
        contentContainerStyle={{
          gap: 12,
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        }}
      >
        <FigureCards states={states} names={names} />
        <DifferingInputsCard sections={differing} names={names} />
        <SharedInputsCard sections={shared} />
        <RuleDateFooter />
      </ScrollView>
    </>
  );
}
