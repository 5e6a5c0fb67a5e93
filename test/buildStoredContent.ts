import type { Content, Table, Values } from 'tinybase';
import { BUILT_IN_RULE_SET, type Profile, type RuleSet } from '../src/domain';
import { encodeRecord } from '../src/storage/formats/decoding';
import type { Draft } from '../src/storage/formats/draft';
import type { PreparedBy } from '../src/storage/formats/preparedBy';
import { encodeProfileRow } from '../src/storage/formats/profileRow';

export interface StoredData {
  profiles?: Profile[];
  /** Rows of the profiles table as they are, for one that is invalid. */
  rawRows?: Table;
  ruleSet?: RuleSet;
  rulesBasedOn?: string;
  preparedBy?: PreparedBy;
  draft?: Partial<Draft> & Pick<Draft, 'input'>;
}

/** Store content by table name: the `seed` of the browser preview, and the `contents` of the fake persistence. */
export function buildStoredContent(data: StoredData): Record<string, Content> {
  const {
    profiles = [],
    rawRows,
    ruleSet,
    rulesBasedOn = BUILT_IN_RULE_SET.effectiveFrom,
    preparedBy,
    draft,
  } = data;
  const rows = Object.fromEntries(profiles.map((profile) => [profile.id, encodeProfileRow(profile)]));
  const values: Values = {
    ...(ruleSet && { rules: encodeRecord({ basedOn: rulesBasedOn, ruleSet }) }),
    ...(preparedBy && { preparedBy: encodeRecord(preparedBy) }),
  };
  const content = draft && encodeRecord({ profileId: null, saleWorksheet: null, ...draft });
  return {
    profiles: [{ profiles: { ...rows, ...rawRows } }, values],
    draft: [content ? { draft: { current: { content } } } : {}, {}],
  };
}
