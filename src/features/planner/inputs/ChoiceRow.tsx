import { View } from 'react-native';
import { createFieldContext, type ChoiceField } from '../../../components/inputs/inputField';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SelectField } from '../../../ui/SelectField';
import { Text } from '../../../ui/Text';
import { useCommitSubscription } from '../planSubscriptions';
import { useInputEditor } from '../useInputEditor';
import { usePlanView } from '../usePlanView';

export function ChoiceRow({ field, buyerIndex }: { field: ChoiceField; buyerIndex: number }) {
  const { applyEdit } = useInputEditor();
  const subscribe = useCommitSubscription();
  const { value, options, hint } = usePlanView((state) => {
    const context = createFieldContext(state, buyerIndex);
    return {
      value: field.getValue(context),
      options: field.getOptions(context),
      hint: field.getHint?.(context),
    };
  }, subscribe);

  function chooseValue(nextValue: string) {
    applyEdit((state) => field.setValue(createFieldContext(state, buyerIndex), nextValue));
  }

  if (field.kind === 'select')
    return <SelectField label={field.label} options={options} value={value} onChange={chooseValue} />;
  return (
    <View className="gap-1.5 pb-2">
      {!field.isLabelHidden && <Text className="mt-2">{field.label}</Text>}
      <SegmentedControl
        accessibilityLabel={field.label}
        options={options}
        value={value}
        onChange={chooseValue}
      />
      {hint ? (
        <Text size="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
