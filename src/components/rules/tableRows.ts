import { RULE_RANGES } from '../../domain';
import type { NumberRule } from './rule';

export function createPercentageRule(
  label: string,
  value: number,
  createEdit: NumberRule['createEdit'],
): NumberRule {
  return { kind: 'number', label, unit: 'percent', range: RULE_RANGES.percentage, value, createEdit };
}

export function patchRow<Row>(rows: Row[], rowIndex: number, patch: Partial<Row>): Row[] {
  return rows.map((row, index) => (index === rowIndex ? { ...row, ...patch } : row));
}

export function removeRow<Row>(rows: Row[], rowIndex: number): Row[] {
  return rows.filter((_, index) => index !== rowIndex);
}
