import { describeInputs } from '../../components/inputs/describeInputs';
import type { PlanState } from '../../storage';

/** Stands for an input that a profile does not have, such as the age of a second buyer. */
export const ABSENT_TEXT = '—';

interface InputRow {
  label: string;
  /** One for each column. */
  texts: string[];
}

export interface InputRowSection {
  title: string;
  rows: InputRow[];
}

/** The union of `keyLists`. A key that earlier lists lack goes right after its predecessor in its own list. */
function mergeKeys(keyLists: string[][]): string[] {
  const mergedKeys: string[] = [];
  for (const keys of keyLists) {
    let insertIndex = 0;
    for (const key of keys) {
      if (!mergedKeys.includes(key)) mergedKeys.splice(insertIndex, 0, key);
      insertIndex = mergedKeys.indexOf(key) + 1;
    }
  }
  return mergedKeys;
}

function alignInputs(states: PlanState[]): InputRowSection[] {
  const columns = states.map(describeInputs);
  return mergeKeys(columns.map((sections) => sections.map(({ title }) => title))).map((title) => {
    const inputLists = columns.map(
      (sections) => sections.find((section) => section.title === title)?.inputs ?? [],
    );
    const rows = mergeKeys(inputLists.map((inputs) => inputs.map(({ label }) => label))).flatMap((label) => {
      const cells = inputLists.map((inputs) => inputs.find((input) => input.label === label));
      const isInUse = cells.some((cell) => cell?.isInUse);
      return isInUse ? [{ label, texts: cells.map((cell) => cell?.text ?? ABSENT_TEXT) }] : [];
    });
    return { title, rows };
  });
}

function filterRows(sections: InputRowSection[], isIncluded: (row: InputRow) => boolean): InputRowSection[] {
  return sections
    .map(({ title, rows }) => ({ title, rows: rows.filter(isIncluded) }))
    .filter(({ rows }) => rows.length > 0);
}

/** Splits the inputs that any of `states` uses into those that differ and those that all share. */
export function compareInputs(states: PlanState[]) {
  const sections = alignInputs(states);
  return {
    differing: filterRows(sections, ({ texts }) => new Set(texts).size > 1),
    shared: filterRows(sections, ({ texts }) => new Set(texts).size === 1),
  };
}
