import { countCodePoints, getProfileNameKey, MAX_PROFILE_NAME_LENGTH } from '../domain';

type NameErrorCode = 'NAME_EMPTY' | 'NAME_TOO_LONG';

/** Surrounding whitespace is not stored, so it does not count. */
export function findNameError(name: string): NameErrorCode | null {
  const length = countCodePoints(name.trim());
  if (length === 0) return 'NAME_EMPTY';
  return length > MAX_PROFILE_NAME_LENGTH ? 'NAME_TOO_LONG' : null;
}

/** The first of "name copy", "name copy 2" and so on that is free, with `name` cut to fit the length limit. */
export function createCopyName(name: string, takenNameKeys: ReadonlySet<string>): string {
  const baseCodePoints = [...name.replace(/ copy( \d+)?$/, '')];
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const base = baseCodePoints.slice(0, MAX_PROFILE_NAME_LENGTH - suffix.length).join('');
    const copyName = base.trimEnd() + suffix;
    if (!takenNameKeys.has(getProfileNameKey(copyName))) return copyName;
  }
}
