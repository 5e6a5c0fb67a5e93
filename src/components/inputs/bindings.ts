import { updateBuyer, updateGroup, type Buyer, type InputGroupName, type PlanInput } from '../../domain';
import type { FieldContext } from './inputField';

/** The `getValue` and `setValue` of a field that is one property of the current buyer. */
export function bindBuyer<Key extends keyof Buyer>(key: Key) {
  return {
    getValue: ({ buyer }: FieldContext) => buyer[key],
    setValue: ({ input, buyerIndex }: FieldContext, value: unknown) =>
      updateBuyer(input, buyerIndex, { [key]: value }),
  };
}

/** The `getValue` and `setValue` of a field that is one property of an input group. */
export function bindGroup<Group extends InputGroupName, Key extends keyof PlanInput[Group]>(
  group: Group,
  key: Key,
) {
  return {
    getValue: ({ input }: FieldContext) => input[group][key],
    setValue: ({ input }: FieldContext, value: unknown) =>
      updateGroup(input, group, { [key]: value } as Partial<PlanInput[Group]>),
  };
}
