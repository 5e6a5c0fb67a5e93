import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { View } from 'react-native';
import { listRuleChanges, splitChangeText } from '../../../components/rules/listRuleChanges';
import type { RuleSection, RuleTable } from '../../../components/rules/rule';
import { useRuleSet } from '../../../storage';
import { Button } from '../../../ui/Button';
import { Card, Divider } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../../ui/tokens';
import { BuiltInValue } from './BuiltInValue';
import { RuleRowView } from './RuleRowView';
import { RuleColumns } from './RuleColumns';
import { useRuleEditor } from './useRuleEditor';

function TableHeading({ table }: { table: RuleTable }) {
  const cells = table.columnLabels.map((label) => (
    <Text key={label} size="caption" color="secondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {label}
    </Text>
  ));
  return (
    <View aria-hidden className="py-2">
      <RuleColumns table={table} cells={cells} />
    </View>
  );
}

export function RuleSectionCard({ section }: { section: RuleSection }) {
  const ruleSet = useRuleSet();
  const editor = useRuleEditor();
  const { table, listRows } = section;
  const addition = table?.addition;
  const rows = listRows(ruleSet);
  const changes = listRuleChanges(ruleSet, [section]);
  const tableChange = changes.find(({ label }) => label === table?.label);
  return (
    <Card className="px-4 py-1">
      {table && <TableHeading table={table} />}
      {rows.map((row, rowIndex) => (
        // The row count is in the key, so that a refusal does not stay beside a row that has taken another's index.
        <Fragment key={`${rowIndex}/${rows.length}`}>
          {(table || rowIndex > 0) && <Divider />}
          <RuleRowView row={row} table={table} changes={changes} />
        </Fragment>
      ))}
      {addition?.isAllowed(ruleSet) && (
        <>
          <Divider />
          <Button
            variant="plain"
            glyph={Plus}
            label={addition.label}
            accessibilityLabel={`${addition.label} to ${table?.label}`}
            onPress={() => editor.applyEdit('The new row', addition.edit)}
          />
        </>
      )}
      {tableChange && (
        <View className="pb-3">
          <BuiltInValue
            change={tableChange}
            text="Built-in table"
            detail={splitChangeText(tableChange.builtInText).join('\n')}
            editor={editor}
          />
        </View>
      )}
    </Card>
  );
}
