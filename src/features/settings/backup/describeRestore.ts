import type { Profile } from '../../../domain';
import { formatCount, formatNumber } from '../../../format/number';
import type { RestorePreview, RestoreResult } from '../../../storage';

const MAX_LISTED_NAME_COUNT = 3;

const RULES_LABEL = 'Edited rules';
const PREPARED_BY_LABEL = '“Prepared by” details';

function describeProfiles(profiles: Profile[]): string {
  const names = profiles
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({ name }) => name)
    .join(', ');
  const otherCount = profiles.length - MAX_LISTED_NAME_COUNT;
  const others = otherCount > 0 ? ` and ${formatNumber(otherCount)} more` : '';
  return `${formatCount(profiles.length, 'profile')}: ${names}${others}`;
}

function listChanges(preview: RestorePreview, profiles: Profile[], effect: 'ADD' | 'REPLACE'): string[] {
  return [
    profiles.length > 0 && describeProfiles(profiles),
    preview.rulesEffect === effect && RULES_LABEL,
    preview.preparedByEffect === effect && PREPARED_BY_LABEL,
  ].filter((line) => line !== false);
}

export function listAdditions(preview: RestorePreview): string[] {
  return listChanges(preview, preview.addedProfiles, 'ADD');
}

export function listReplacements(preview: RestorePreview): string[] {
  return listChanges(preview, preview.replacingProfiles, 'REPLACE');
}

export function describeRestoreResult(result: RestoreResult): string {
  const { addedProfileCount, replacedProfileCount, hasRestoredRules, hasRestoredPreparedBy } = result;
  return [
    addedProfileCount > 0 && `${formatCount(addedProfileCount, 'profile')} added.`,
    replacedProfileCount > 0 && `${formatCount(replacedProfileCount, 'profile')} replaced.`,
    hasRestoredRules && `${RULES_LABEL} restored.`,
    hasRestoredPreparedBy && `${PREPARED_BY_LABEL} restored.`,
  ]
    .filter(Boolean)
    .join(' ');
}
