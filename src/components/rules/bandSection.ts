import {
  BUILT_IN_RULE_SET,
  clampToRange,
  MAX_BAND_COUNT,
  type NumericRange,
  type RateBand,
  type RuleSet,
} from '../../domain';
import { formatQuantity, type Unit } from '../../format/quantity';
import type { NumberRule, RuleRow, RuleSection, RuleSetEdit } from './rule';
import { createPercentageRule, patchRow, removeRow } from './tableRows';

interface BandSectionOptions {
  key: 'bsdBands' | 'cpfOaRateBands';
  title: string;
  note: string;
  /** Starts each label, such as "BSD band". */
  bandName: string;
  limit: { columnLabel: string; unit: Unit; range: NumericRange };
  /** The distance of an added band's limit from the limit before it. */
  addedBandWidth: number;
}

/** Marginal bands. The last band has no limit and cannot be removed. */
export function defineBandSection(options: BandSectionOptions): RuleSection {
  const { key, title, note, bandName, limit, addedBandWidth } = options;

  function editBands(update: (bands: RateBand[]) => RateBand[]): RuleSetEdit {
    return (ruleSet) => ({ ...ruleSet, [key]: update(ruleSet[key]) });
  }

  function getHighestLimit(bands: RateBand[]): number {
    return bands.at(-2)?.upTo ?? 0;
  }

  // The added band takes the rate of the last band, so that no figure changes until it is edited.
  function splitLastBand(bands: RateBand[]): RateBand[] {
    const upTo = clampToRange(getHighestLimit(bands) + addedBandWidth, limit.range);
    return bands.flatMap((band) => (band.upTo === null ? [{ ...band, upTo }, band] : [band]));
  }

  function createRow({ upTo, ratePct }: RateBand, bandIndex: number, bands: RateBand[]): RuleRow {
    const name = `${bandName} ${bandIndex + 1}`;
    const rateRule = createPercentageRule(`${name} rate`, ratePct, (value) =>
      editBands((current) => patchRow(current, bandIndex, { ratePct: value })),
    );
    if (upTo === null) {
      const label = bandIndex === 0 ? 'All' : `Above ${formatQuantity(getHighestLimit(bands), limit.unit)}`;
      return { label, rules: [rateRule] };
    }
    const limitRule: NumberRule = {
      kind: 'number',
      label: `${name} limit`,
      unit: limit.unit,
      range: limit.range,
      value: upTo,
      createEdit: (value) => editBands((current) => patchRow(current, bandIndex, { upTo: value })),
    };
    return {
      label: null,
      rules: [limitRule, rateRule],
      removal: { label: `Remove ${name}`, edit: editBands((current) => removeRow(current, bandIndex)) },
    };
  }

  function canAddBand({ [key]: bands }: RuleSet): boolean {
    return bands.length < MAX_BAND_COUNT && getHighestLimit(bands) < limit.range.max;
  }

  return {
    title,
    note,
    listRows: (ruleSet) => ruleSet[key].map(createRow),
    table: {
      label: `${bandName}s`,
      columnLabels: [limit.columnLabel, 'Rate'],
      restoreBuiltIn: editBands(() => BUILT_IN_RULE_SET[key]),
      addition: { label: 'Add a band', isAllowed: canAddBand, edit: editBands(splitLastBand) },
    },
  };
}
