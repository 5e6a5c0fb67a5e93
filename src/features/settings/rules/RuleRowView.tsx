import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { View } from 'react-native';
import type { RuleChange } from '../../../components/rules/listRuleChanges';
import type { Rule, RuleRow, RuleTable } from '../../../components/rules/rule';
import { formatDate } from '../../../format/date';
import { DatePill } from '../../../ui/DatePill';
import { IconButton } from '../../../ui/IconButton';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { BuiltInValue } from './BuiltInValue';
import { RulePill } from './RulePill';
import { RuleColumns } from './RuleColumns';
import { useRuleEditor } from './useRuleEditor';

interface RuleRowViewProps {
  row: RuleRow;
  table?: RuleTable;
  /** The changes of the row's section. */
  changes: RuleChange[];
}

export function RuleRowView({ row: { label, hint, rules, removal }, table, changes }: RuleRowViewProps) {
  const editor = useRuleEditor();
  const isTableEdited = changes.some((change) => change.label === table?.label);

  function findChange(rule: Rule) {
    return changes.find((change) => change.label === rule.label);
  }

  function renderControl(rule: Rule) {
    const isEdited = isTableEdited || findChange(rule) !== undefined;
    if (rule.kind === 'number')
      return <RulePill key={rule.label} rule={rule} isEdited={isEdited} editor={editor} />;
    return (
      <DatePill
        key={rule.label}
        label={rule.label}
        value={rule.value}
        isEdited={isEdited}
        onChange={(isoDate) => editor.applyEdit(formatDate(isoDate), rule.createEdit(isoDate))}
      />
    );
  }

  function renderBuiltInValue(rule: Rule, ruleIndex: number) {
    const change = findChange(rule);
    if (!change) return null;
    const columnLabel = rules.length > 1 ? table?.columnLabels.at(ruleIndex - rules.length) : undefined;
    const text = `${columnLabel ? `${columnLabel} · built-in` : 'Built-in'} ${change.builtInText}`;
    return <BuiltInValue key={rule.label} change={change} text={text} editor={editor} />;
  }

  const controls = rules.map(renderControl);
  const labelCell = (
    <View className={table ? 'py-1' : 'py-1 pr-1'}>
      <Text>{label}</Text>
      {hint !== undefined && (
        <Text size="caption" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
  const removeButton = removal && (
    <IconButton
      glyph={CircleMinus}
      size={20}
      color="secondary"
      accessibilityLabel={removal.label}
      onPress={() => editor.applyEdit('The removal', removal.edit)}
    />
  );

  return (
    <View className="py-1.5">
      <RuleColumns
        table={table}
        cells={label === null ? controls : [labelCell, ...controls]}
        action={removeButton}
      />
      {editor.refusal !== null && (
        <View accessible role="alert" aria-live="polite" className="py-1">
          <Notice tone="danger" message={editor.refusal} />
        </View>
      )}
      {rules.map(renderBuiltInValue)}
    </View>
  );
}
