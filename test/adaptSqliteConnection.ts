import type Database from 'better-sqlite3';
import type { SQLiteDatabase } from 'expo-sqlite';

/** The one method of `SQLiteDatabase` that the persister calls. A throw from `onStatement` fails that statement. */
export function adaptSqliteConnection(
  connection: Database.Database,
  onStatement?: () => void,
): SQLiteDatabase {
  async function getAllAsync(sql: string, parameters: unknown[]) {
    onStatement?.();
    const statement = connection.prepare(sql);
    if (statement.reader) return statement.all(parameters);
    statement.run(parameters);
    return [];
  }
  return { getAllAsync } as unknown as SQLiteDatabase;
}
