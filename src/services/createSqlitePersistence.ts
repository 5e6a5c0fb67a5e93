import type { SQLiteDatabase } from 'expo-sqlite';
import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';
import type { Persistence } from './Services';

/** Without this handler TinyBase resolves `load` and `save` after a failure. */
function rethrowError(error: unknown): never {
  throw error;
}

/** A TinyBase `condition` takes no bound parameters. */
function quoteSqlText(text: string): string {
  return `'${text.replaceAll("'", "''")}'`;
}

export function createSqlitePersistence(openDatabase: () => SQLiteDatabase): Persistence {
  // TinyBase queues transactions per database object, so every persister must receive the same one.
  let database: SQLiteDatabase | undefined;

  return {
    createPersister(store, { tableName, valuesTableName, rowIds, valueIds = [] }) {
      // Opened on first use, so that a failure reaches the start-up screen's Retry.
      database ??= openDatabase();
      const condition = rowIds ? (`$tableName._id IN (${rowIds.map(quoteSqlText).join()})` as const) : 'true';
      return createExpoSqlitePersister(
        store,
        database,
        {
          mode: 'tabular',
          tables: { load: { [tableName]: tableName }, save: { [tableName]: { tableName, condition } } },
          values: valuesTableName ? { load: true, save: [...valueIds], tableName: valuesTableName } : {},
        },
        undefined,
        rethrowError,
      );
    },
  };
}
