import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RuleDateFooter } from '../../components/RuleDateFooter';
import { Footnotes } from '../../components/schedule/Footnotes';
import { formatCount } from '../../format/number';
import { createPlanState, useRuleSet } from '../../storage';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SCREEN_MARGIN } from '../../ui/tokens';
import { describeCandidate, type Candidate } from './candidates';
import { ColumnHeader } from './ColumnHeader';
import { compareInputs, type InputRowSection } from './compareInputs';
import { DifferingInputsCard } from './DifferingInputsCard';
import { FigureCards } from './FigureCards';
import { SharedInputsCard } from './SharedInputsCard';

type ComparisonView = 'FIGURES' | 'INPUTS';

const FIGURE_NOTES = [
  '+ and − show the difference from the first column. Total cash needed includes any shortfall.',
];

function describeDifferenceCount(sections: InputRowSection[]): string {
  const rowCount = sections.flatMap(({ rows }) => rows).length;
  return rowCount === 0 ? 'same' : formatCount(rowCount, 'differs', 'differ');
}

export function Comparison({ candidates }: { candidates: Candidate[] }) {
  const [view, setView] = useState<ComparisonView>('FIGURES');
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
        <SegmentedControl<ComparisonView>
          role="tab"
          accessibilityLabel="What to compare"
          options={[
            { value: 'FIGURES', label: 'Figures' },
            { value: 'INPUTS', label: `Inputs · ${describeDifferenceCount(differing)}` },
          ]}
          value={view}
          onChange={setView}
        />
        {view === 'FIGURES' ? (
          <>
            <FigureCards states={states} names={names} />
            <Footnotes notes={FIGURE_NOTES} />
          </>
        ) : (
          <>
            <DifferingInputsCard sections={differing} names={names} />
            <SharedInputsCard sections={shared} />
          </>
        )}
        <RuleDateFooter />
      </ScrollView>
    </>
  );
}
