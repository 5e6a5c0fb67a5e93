import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import {
  createFieldContext,
  getPlacement,
  isFieldSet,
  type InputField,
  type Placement,
} from '../../../components/inputs/inputField';
import { Chip } from '../../../ui/Chip';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useCommitSubscription } from '../planSubscriptions';
import { usePlanView } from '../usePlanView';
import { ChoiceRow } from './ChoiceRow';
import { NumberRow } from './NumberRow';
import { SwitchRow } from './SwitchRow';

function FieldRow({ field, buyerIndex }: { field: InputField; buyerIndex: number }) {
  if (field.kind === 'number') return <NumberRow field={field} buyerIndex={buyerIndex} />;
  if (field.kind === 'switch') return <SwitchRow field={field} buyerIndex={buyerIndex} />;
  return <ChoiceRow field={field} buyerIndex={buyerIndex} />;
}

interface FieldListProps {
  /** Names the list's "More" button for a screen reader. */
  title: string;
  fields: InputField[];
  buyerIndex?: number;
  /** Sits between the main rows and "More". */
  children?: ReactNode;
}

export function FieldList({ title, fields, buyerIndex = 0, children }: FieldListProps) {
  const [isMoreOpen, setIsMoreOpen] = useState(false);
  // Rows come and go only after a gesture, so that no slider moves under a finger.
  const subscribe = useCommitSubscription();
  const { placements, setCount } = usePlanView((state) => {
    const context = createFieldContext(state, buyerIndex);
    const placements = fields.map((field) => getPlacement(field, context));
    const setFields = fields.filter(
      (field, index) => !isMoreOpen && placements[index] === 'MORE' && isFieldSet(field, context),
    );
    return { placements, setCount: setFields.length };
  }, subscribe);

  function renderRows(placement: Placement) {
    return fields
      .filter((_, index) => placements[index] === placement)
      .map((field) => <FieldRow key={field.label} field={field} buyerIndex={buyerIndex} />);
  }

  return (
    <>
      {renderRows('MAIN')}
      {children}
      {placements.includes('MORE') && (
        <Touchable
          aria-label={`More for ${title}${setCount > 0 ? `, ${setCount} in use` : ''}`}
          aria-expanded={isMoreOpen}
          onPress={() => setIsMoreOpen(!isMoreOpen)}
          className="min-h-11 flex-row items-center gap-1"
        >
          <Text weight="semibold" color="accent">
            More
          </Text>
          <Icon glyph={isMoreOpen ? ChevronUp : ChevronDown} size={18} color="accent" />
          {setCount > 0 && <Chip label={`${setCount} in use`} tone="accent" />}
        </Touchable>
      )}
      {isMoreOpen && renderRows('MORE')}
    </>
  );
}
