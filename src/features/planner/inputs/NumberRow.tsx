import { useRef } from 'react';
import type { View } from 'react-native';
import { createFieldContext, type NumberField } from '../../../components/inputs/inputField';
import { LOAN_AMOUNT_FIELD } from '../../../components/inputs/loanFields';
import type { PlanState } from '../../../storage';
import { useSettledValue } from '../../../ui/slider/activeDrag';
import { SliderField } from '../../../ui/slider/SliderField';
import { useInputEditor } from '../useInputEditor';
import { useOnScreenSubscription } from '../planSubscriptions';
import { usePlanView } from '../usePlanView';

export function NumberRow({ field, buyerIndex }: { field: NumberField; buyerIndex: number }) {
  const { automatic } = field;
  const editor = useInputEditor();
  const rowRef = useRef<View>(null);
  const subscribe = useOnScreenSubscription(rowRef);
  const { value, hint, isOverridden, marker, isAutomatic } = usePlanView((state) => {
    const context = createFieldContext(state, buyerIndex);
    return {
      value: field.getValue(context),
      hint: field.getHint?.(context),
      isOverridden: field.isOverridden?.(context),
      marker: field.getMarker?.(context),
      isAutomatic: automatic?.isActive(context),
    };
  }, subscribe);

  function createUpdate(nextValue: number) {
    return (state: PlanState) => field.setValue(createFieldContext(state, buyerIndex), nextValue);
  }

  const canReset = useSettledValue(!isAutomatic);
  const reset =
    automatic && canReset
      ? {
          label: automatic.resetLabel,
          onPress: () => editor.applyEdit((state) => automatic.reset(createFieldContext(state, buyerIndex))),
        }
      : undefined;

  return (
    <SliderField
      ref={rowRef}
      label={field.label}
      unit={field.unit}
      range={field.range}
      value={value}
      valueText={isAutomatic ? automatic?.valueText : undefined}
      hint={hint}
      isHintWarning={isOverridden}
      marker={marker}
      reset={reset}
      onEditStart={editor.startEdit}
      onChange={(nextValue) => editor.previewEdit(createUpdate(nextValue))}
      onCommit={(nextValue) =>
        editor.commitEdit(createUpdate(nextValue), field === LOAN_AMOUNT_FIELD ? nextValue : 0)
      }
      onCancel={editor.cancelEdit}
    />
  );
}
