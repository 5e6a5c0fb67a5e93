import type { Content } from 'tinybase';
import { createContentPersistence } from '../dev/createContentPersistence';
import type { Faults } from './createFaults';

export function createFakePersistence(faults: Faults, initialContents: Record<string, Content>) {
  /** Store content by table name (`profiles`, `draft`). It outlives the app, so a second start reads it. */
  const contents = new Map(Object.entries(initialContents));
  /** The table name of each successful save. */
  const savedTableNames: string[] = [];

  const persistence = createContentPersistence({
    readContent: async (tableName) => contents.get(tableName),
    async writeContent(tableName, content) {
      contents.set(tableName, content);
      savedTableNames.push(tableName);
    },
    applyFault: faults.apply,
  });
  return { ...persistence, contents, savedTableNames };
}
