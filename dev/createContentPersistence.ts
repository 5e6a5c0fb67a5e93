import type { Content } from 'tinybase';
import type { Persistence } from '../src/services/Services';

interface ContentBackend {
  readContent(tableName: string): Promise<Content | undefined>;
  writeContent(tableName: string, content: Content): Promise<void>;
  applyFault(operation: 'load' | 'save' | 'saveDraft'): Promise<void>;
}

/** A stand-in for SQLite that keeps each store's content as one value. The browser preview and the fakes share it. */
export function createContentPersistence({
  readContent,
  writeContent,
  applyFault,
}: ContentBackend): Persistence {
  return {
    createPersister: (store, { tableName, rowIds, valueIds }) => ({
      async load() {
        await applyFault('load');
        const content = await readContent(tableName);
        if (content) store.setContent(content);
      },
      async save() {
        await applyFault(tableName === 'draft' ? 'saveDraft' : 'save');
        const [storedTables, storedValues] = (await readContent(tableName)) ?? [];
        const table = { ...(rowIds && storedTables?.[tableName]) };
        rowIds?.forEach((id) => delete table[id]);
        Object.assign(table, store.getTable(tableName));
        const values = { ...storedValues };
        valueIds?.forEach((id) => delete values[id]);
        Object.assign(values, store.getValues());
        await writeContent(tableName, [{ [tableName]: table }, values]);
      },
    }),
  };
}
