/** Drops the entries of a conditional list whose condition is false. */
export function omitAbsentItems<Item>(items: (Item | false | null)[]): Item[] {
  return items.filter((item): item is Item => item !== false && item !== null);
}
