import {
  createFieldContext,
  type SwitchField as SwitchInputField,
} from '../../../components/inputs/inputField';
import { SwitchField } from '../../../ui/SwitchField';
import { useCommitSubscription } from '../planSubscriptions';
import { useInputEditor } from '../useInputEditor';
import { usePlanView } from '../usePlanView';

export function SwitchRow({ field, buyerIndex }: { field: SwitchInputField; buyerIndex: number }) {
  const { applyEdit } = useInputEditor();
  const subscribe = useCommitSubscription();
  const { value, hint } = usePlanView((state) => {
    const context = createFieldContext(state, buyerIndex);
    return { value: field.getValue(context), hint: field.getHint?.(context) };
  }, subscribe);
  return (
    <SwitchField
      label={field.label}
      hint={hint}
      value={value}
      onChange={(nextValue) =>
        applyEdit((state) => field.setValue(createFieldContext(state, buyerIndex), nextValue))
      }
    />
  );
}
