import { getProfileNameKey, type Profile } from '../domain';

/** The profiles whose name contains every word of `query`, ignoring case. */
export function filterProfiles(profiles: readonly Profile[], query: string): readonly Profile[] {
  const words = getProfileNameKey(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return profiles;
  return profiles.filter(({ name }) => {
    const nameKey = getProfileNameKey(name);
    return words.every((word) => nameKey.includes(word));
  });
}
