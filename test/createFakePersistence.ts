import type { Content } from 'tinybase';
import type { Persistence } from '../src/services/Services';
import type { Faults } from './createFaults';

export function createFakePersistence(faults: Faults, initialContents: Record<string, Content>) {
  /** Store content by table name (`profiles`, `draft`). It outlives the app, so a second start reads it. */
  const contents = new Map(Object.entries(initialContents));
  /** The table name of each successful save. */
  const savedTableNames: string[] = [];

  const persistence: Persistence = {
    createPersister: (store, { tableName }) => ({
      async load() {
        await faults.apply('load');
        const content = contents.get(tableName);
        if (content) store.setContent(content);
      },
      async save() {
        await faults.apply(tableName === 'draft' ? 'saveDraft' : 'save');
        contents.set(tableName, store.getContent());
        savedTableNames.push(tableName);
      },
    }),
  };
  return { ...persistence, contents, savedTableNames };
}
