import { getProfileNameKey } from '../domain';

/** The profiles whose name contains every word of `query`, ignoring case. */
export function filterProfiles<Item extends { name: string }>(
  profiles: readonly Item[],
  query: string,
): readonly Item[] {
  const words = getProfileNameKey(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return profiles;
  return profiles.filter(({ name }) => {
    const nameKey = getProfileNameKey(name);
    return words.every((word) => nameKey.includes(word));
  });
}
