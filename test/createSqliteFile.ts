import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';
import { createSqlitePersistence } from '../src/services/createSqlitePersistence';
import { adaptSqliteConnection } from './adaptSqliteConnection';
import { createFakeServices } from './createFakeServices';

// The persister imports this native module for change events, which the app never subscribes to.
jest.mock('expo-sqlite', () => ({}));

export type SqliteFile = ReturnType<typeof createSqliteFile>;

/** A temporary SQLite file behind the app's real persister. Call `delete` after the test. */
export function createSqliteFile() {
  const directory = mkdtempSync(path.join(tmpdir(), 'planner-test-'));
  const filePath = path.join(directory, 'planner.db');
  let connection = new Database(filePath);
  let statementCount = 0;
  let failingStatementIndex: number | null = null;

  function countStatement() {
    if (statementCount++ === failingStatementIndex) throw new Error('disk I/O error');
  }

  return {
    /** Services for one launch. Closes the previous launch's connection, as the end of its process would. */
    createServices() {
      connection.close();
      connection = new Database(filePath);
      // Durability against power loss is SQLite's concern, and waiting for the disk slows the tests.
      connection.pragma('synchronous = OFF');
      const database = adaptSqliteConnection(connection, countStatement);
      return { ...createFakeServices(), persistence: createSqlitePersistence(() => database) };
    },
    /** Makes one statement fail. `offset` 0 is the next statement. */
    failStatement(offset: number) {
      failingStatementIndex = statementCount + offset;
    },
    getStatementCount: () => statementCount,
    /** SQLite then raises SQLITE_FULL for any write that needs another page, until the next launch. */
    fillDisk() {
      connection.pragma(`max_page_count = ${connection.pragma('page_count', { simple: true })}`);
    },
    executeSql: (sql: string) => void connection.exec(sql),
    selectRows: (sql: string) => connection.prepare(sql).all(),
    delete() {
      connection.close();
      rmSync(directory, { recursive: true });
    },
  };
}
