import { omitAbsentItems } from '../../../components/omitAbsentItems';
import type { Profile } from '../../../domain';
import { formatCount, formatNumber } from '../../../format/number';
import type { RestorePreview, RestoreResult } from '../../../storage';

const RULES_LABEL = 'Edited rules';
const PREPARED_BY_LABEL = '“Prepared by” details';

/** More for a replacement, where the user must know what would be lost. */
const MAX_LISTED_NAME_COUNTS = { ADD: 3, REPLACE: 20 };

export interface RestoreChange {
  label: string;
  detail?: string;
}

function listNames(profiles: Profile[], maxCount: number): string {
  const names = profiles
    .slice(0, maxCount)
    .map(({ name }) => name)
    .join(', ');
  return profiles.length > maxCount ? `${names} and ${formatNumber(profiles.length - maxCount)} more` : names;
}

function listChanges(
  preview: RestorePreview,
  profiles: Profile[],
  effect: 'ADD' | 'REPLACE',
): RestoreChange[] {
  return omitAbsentItems([
    profiles.length > 0 && {
      label: formatCount(profiles.length, 'profile'),
      detail: listNames(profiles, MAX_LISTED_NAME_COUNTS[effect]),
    },
    preview.rulesEffect === effect && { label: RULES_LABEL },
    preview.preparedByEffect === effect && { label: PREPARED_BY_LABEL },
  ]);
}

export function listAdditions(preview: RestorePreview): RestoreChange[] {
  return listChanges(preview, preview.addedProfiles, 'ADD');
}

export function listReplacements(preview: RestorePreview): RestoreChange[] {
  return listChanges(preview, preview.replacingProfiles, 'REPLACE');
}

export function describeRestoreResult(result: RestoreResult): string {
  const { addedProfileCount, replacedProfileCount, hasRestoredRules, hasRestoredPreparedBy } = result;
  return omitAbsentItems([
    addedProfileCount > 0 && `${formatCount(addedProfileCount, 'profile')} added.`,
    replacedProfileCount > 0 && `${formatCount(replacedProfileCount, 'profile')} replaced.`,
    hasRestoredRules && `${RULES_LABEL} restored.`,
    hasRestoredPreparedBy && `${PREPARED_BY_LABEL} restored.`,
  ]).join(' ');
}
