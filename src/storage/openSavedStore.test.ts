import { readFileSync } from 'node:fs';
import { buildBackupText } from '../../test/buildBackupText';
import { buildProfiles } from '../../test/buildProfile';
import { createSqliteFile } from '../../test/createSqliteFile';
import { commitPrice, getDraftPrice, getProfileNames } from '../../test/storageDriver';
import { BUILT_IN_RULE_SET } from '../domain';
import { EMPTY_PREPARED_BY, MAX_PROFILE_COUNT, openStorage, parseBackup } from '.';

const EDITED_RULE_SET = { ...BUILT_IN_RULE_SET, hdbLtv: 0.8 };

let file;

beforeEach(() => {
  file = createSqliteFile();
});

afterEach(() => file.delete());

function launchStorage() {
  return openStorage(file.createServices());
}

async function launchStorageWithProfiles(...names) {
  const storage = await launchStorage();
  for (const name of names) await storage.saveProfileAs(name);
  await storage.draft.persistDraft();
  return storage;
}

function restoreText(storage, text) {
  return storage.restoreBackup(parseBackup(text), { shouldReplace: true });
}

function selectRow(name) {
  return file.selectRows(`SELECT * FROM profiles WHERE name = '"${name}"'`);
}

describe('after a restart', () => {
  it('has no profile on a new database', async () => {
    const storage = await launchStorage();

    expect(storage.getSavedState()).toMatchObject({ profiles: [], skippedProfiles: [], editedRules: null });
  });

  it('has the saved profiles, rules and prepared-by details', async () => {
    const storage = await launchStorageWithProfiles('Client A');
    await storage.saveRules(EDITED_RULE_SET);
    await storage.savePreparedBy({ ...EMPTY_PREPARED_BY, ceaNumber: 'R000000A' });

    const restarted = await launchStorage();

    expect(restarted.getSavedState()).toEqual(storage.getSavedState());
  });

  it('lacks the last profile once it is deleted', async () => {
    const storage = await launchStorageWithProfiles('Client A');
    await storage.deleteProfile(storage.getSavedState().profiles[0].id);

    expect(getProfileNames(await launchStorage())).toEqual([]);
  });

  it('lacks the rules once they are reset', async () => {
    const storage = await launchStorage();
    await storage.saveRules(EDITED_RULE_SET);
    await storage.resetRules();

    expect((await launchStorage()).getPlanState().ruleSet).toBe(BUILT_IN_RULE_SET);
  });

  it('has the prepared-by details once the rules are reset', async () => {
    const preparedBy = { ...EMPTY_PREPARED_BY, agency: 'Agency A' };
    const storage = await launchStorage();
    await storage.saveRules(EDITED_RULE_SET);
    await storage.savePreparedBy(preparedBy);
    await storage.resetRules();

    expect((await launchStorage()).getSavedState()).toMatchObject({ editedRules: null, preparedBy });
  });

  it('has rules that were saved after a reset', async () => {
    const storage = await launchStorage();
    await storage.saveRules({ ...BUILT_IN_RULE_SET, tdsrCap: 0.6 });
    await storage.resetRules();
    await storage.saveRules(EDITED_RULE_SET);

    expect((await launchStorage()).getPlanState().ruleSet).toEqual(EDITED_RULE_SET);
  });

  it('has both a draft and a profile that were written at the same time', async () => {
    const storage = await launchStorage();
    await Promise.all([commitPrice(storage, 850_000), storage.saveProfileAs('Client A')]);

    const restarted = await launchStorage();

    expect([getDraftPrice(restarted), ...getProfileNames(restarted)]).toEqual([850_000, 'Client A']);
  });

  it.each([
    '007',
    '陈伟 🏠',
    "O'Brien <b>",
    '{"a":1}',
    'x'.repeat(60),
    '🏠'.repeat(60),
    '\uFFFD{"a":1}',
    'half \uD83C',
    "'); DROP TABLE profiles; --",
  ])('has the name %j unchanged', async (name) => {
    await launchStorageWithProfiles(name);

    expect(getProfileNames(await launchStorage())).toEqual([name]);
  });

  it('has every profile at the limit', async () => {
    await restoreText(await launchStorage(), buildBackupText({ profiles: buildProfiles(MAX_PROFILE_COUNT) }));

    expect(getProfileNames(await launchStorage())).toHaveLength(MAX_PROFILE_COUNT);
  });
});

describe('a write', () => {
  it('runs no statement on the row of another profile', async () => {
    const storage = await launchStorageWithProfiles('Client A', 'Client B');
    for (const statement of ['UPDATE', 'DELETE']) {
      file.executeSql(`CREATE TRIGGER refuse_${statement} BEFORE ${statement} ON profiles
        WHEN old.name = '"Client A"' BEGIN SELECT RAISE(ABORT, 'Client A was written'); END`);
    }

    const { id } = await storage.saveProfile();
    await storage.saveRules(EDITED_RULE_SET);
    await storage.deleteProfile(id);

    expect(getProfileNames(await launchStorage())).toEqual(['Client A']);
  });
});

describe('a failed read', () => {
  it('rejects at each statement, and a retry finds everything', async () => {
    const storage = await launchStorageWithProfiles('Client A');
    await storage.saveRules(EDITED_RULE_SET);
    await commitPrice(storage, 850_000);
    const countBeforeLoad = file.getStatementCount();
    await launchStorage();
    const loadStatementCount = file.getStatementCount() - countBeforeLoad;

    expect(loadStatementCount).toBeGreaterThan(0);
    for (let offset = 0; offset < loadStatementCount; offset++) {
      const services = file.createServices();
      file.failStatement(offset);
      await expect(openStorage(services)).rejects.toThrow('disk I/O error');

      const retried = await openStorage(services);
      expect(retried.getSavedState()).toEqual(storage.getSavedState());
      expect(getDraftPrice(retried)).toBe(850_000);
    }
  });
});

describe('a failed write', () => {
  const backupText = buildBackupText({
    profiles: buildProfiles(3),
    rules: { basedOn: '2027-01-01', ruleSet: { ...BUILT_IN_RULE_SET, msrCap: 0.35 } },
    preparedBy: { ...EMPTY_PREPARED_BY, agency: 'Agency A' },
  });
  const getFirstId = (storage) => storage.getSavedState().profiles[0].id;
  const writes = {
    saveProfileAs: (storage) => storage.saveProfileAs('Client C'),
    renameProfile: (storage) =>
      storage.renameProfile(getFirstId(storage), 'Client A', { shouldOverwrite: true }),
    duplicateProfile: (storage) => storage.duplicateProfile(getFirstId(storage)),
    deleteProfile: (storage) => storage.deleteProfile(getFirstId(storage)),
    saveProfile: (storage) => storage.saveProfile(),
    saveRules: (storage) => storage.saveRules({ ...BUILT_IN_RULE_SET, tdsrCap: 0.6 }),
    resetRules: (storage) => storage.resetRules(),
    restoreBackup: (storage) => restoreText(storage, backupText),
  };

  /** Fails statement 0, then 1 and so on, until `write` has no statement left to fail and resolves. */
  async function expectRollbackAtEachStatement(storage, write) {
    const expectedState = storage.getSavedState();
    const selectAllRows = () =>
      file
        .selectRows("SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'draft'")
        .map(({ name }) => file.selectRows(`SELECT * FROM ${name}`));
    const expectedRows = selectAllRows();

    for (let offset = 0; ; offset++) {
      const countBeforeWrite = file.getStatementCount();
      file.failStatement(offset);
      const error = await write(storage).then(
        () => null,
        (reason) => reason,
      );
      if (!error) {
        expect(offset).toBeGreaterThan(2);
        expect(selectAllRows()).not.toEqual(expectedRows);
        return;
      }
      expect(file.getStatementCount()).toBeGreaterThan(countBeforeWrite + offset);
      expect(error.failure).toEqual({ code: 'WRITE_FAILED' });
      expect(storage.getSavedState()).toBe(expectedState);
      expect(selectAllRows()).toEqual(expectedRows);
    }
  }

  it.each(Object.keys(writes))('of %s changes nothing, at each statement', async (writeName) => {
    const storage = await launchStorageWithProfiles('Client A', 'Client B');
    await storage.saveRules(EDITED_RULE_SET);
    await commitPrice(storage, 850_000);

    await expectRollbackAtEachStatement(storage, writes[writeName]);
  });

  it('on a new database changes nothing, at each statement', async () => {
    await expectRollbackAtEachStatement(await launchStorage(), writes.restoreBackup);
  });

  it('is not written by the next write', async () => {
    const storage = await launchStorage();
    file.failStatement(0);
    await expect(writes.restoreBackup(storage)).rejects.toThrow();

    await storage.saveProfileAs('Client A');

    expect((await launchStorage()).getSavedState()).toMatchObject({
      profiles: [{ name: 'Client A' }],
      editedRules: null,
      preparedBy: null,
    });
  });

  it('on a full disk rejects with DISK_FULL and keeps the saved profiles', async () => {
    const storage = await launchStorageWithProfiles('Client A');
    file.fillDisk();

    const restore = restoreText(storage, buildBackupText({ profiles: buildProfiles(50) }));

    await expect(restore).rejects.toMatchObject({ failure: { code: 'DISK_FULL' } });
    expect(getProfileNames(await launchStorage())).toEqual(['Client A']);
  });
});

describe.each([
  { description: 'a corrupt row', reason: 'CORRUPT', assignment: `funds = '{"cash":15'` },
  { description: 'a row with a corrupt id', reason: 'INVALID_VALUE', assignment: `_id = 'a'') OR (''1'` },
  { description: 'a row with an empty cell', reason: 'CORRUPT', assignment: 'loan = NULL' },
  {
    description: 'an out-of-range row',
    reason: 'INVALID_VALUE',
    assignment: `property = json_set(property, '$.price', 5)`,
  },
  {
    description: 'a newer-version row',
    reason: 'NEWER_VERSION',
    assignment: `schemaVersion = '2', notes = ' { "kept" : true } '`,
  },
])('$description', ({ reason, assignment }) => {
  beforeEach(async () => {
    await launchStorageWithProfiles('Client B', 'Client A');
    file.executeSql(
      `ALTER TABLE profiles ADD notes; UPDATE profiles SET ${assignment} WHERE name = '"Client A"'`,
    );
  });

  it('is skipped with its reason', async () => {
    const storage = await launchStorage();

    expect(storage.getSavedState()).toMatchObject({
      profiles: [{ name: 'Client B' }],
      skippedProfiles: [{ name: 'Client A', reason }],
    });
  });

  it('is byte for byte the same after later writes, failed ones included', async () => {
    const expectedRow = selectRow('Client A');
    const storage = await launchStorage();

    file.failStatement(0);
    await expect(storage.saveProfileAs('Client C')).rejects.toThrow();
    const { id } = await storage.saveProfileAs('Client C');
    await storage.deleteProfile(id);
    await storage.saveRules(EDITED_RULE_SET);

    expect(expectedRow).toHaveLength(1);
    expect(selectRow('Client A')).toEqual(expectedRow);
  });

  it('is no longer the open profile', async () => {
    const storage = await launchStorage();

    expect(storage.draft.getDraft().profileId).toBeNull();
  });
});

describe.each([
  { description: 'binary data', literal: "x'00ff10'" },
  { description: 'invalid UTF-8', literal: "CAST(x'ff7b22' AS TEXT)" },
])('a cell of $description', ({ literal }) => {
  it('in the draft is reported', async () => {
    await commitPrice(await launchStorage(), 850_000);
    file.executeSql(`UPDATE draft SET content = ${literal}`);

    expect((await launchStorage()).draft.wasUnreadable).toBe(true);
  });

  it('in the prepared-by details is byte for byte the same after later writes', async () => {
    await (await launchStorage()).savePreparedBy({ ...EMPTY_PREPARED_BY, agency: 'Agency A' });
    file.executeSql(`UPDATE settings SET preparedBy = ${literal}`);
    const expectedRows = file.selectRows('SELECT hex(preparedBy) FROM settings');

    const storage = await launchStorageWithProfiles('Client A');
    await storage.saveRules(EDITED_RULE_SET);
    await storage.resetRules();

    expect(file.selectRows('SELECT hex(preparedBy) FROM settings')).toEqual(expectedRows);
  });

  it('in a profile skips its row, which is byte for byte the same after a later write', async () => {
    await launchStorageWithProfiles('Client A');
    file.executeSql(`UPDATE profiles SET funds = ${literal}`);
    const selectBytes = () =>
      file.selectRows(`SELECT hex(funds), loan FROM profiles WHERE name = '"Client A"'`);
    const expectedBytes = selectBytes();

    const storage = await launchStorageWithProfiles('Client B');

    expect(storage.getSavedState().skippedProfiles).toMatchObject([{ name: 'Client A', reason: 'CORRUPT' }]);
    expect(selectBytes()).toEqual(expectedBytes);
  });
});

describe.each([
  { description: 'truncated', reason: 'CORRUPT', expression: 'substr(rules, 1, 40)' },
  { description: 'binary data', reason: 'CORRUPT', expression: 'CAST(rules AS BLOB)' },
  { description: 'invalid UTF-8', reason: 'CORRUPT', expression: "CAST(x'ff7b22' AS TEXT)" },
  {
    description: 'out of range',
    reason: 'INVALID_VALUE',
    expression: `json_set(rules, '$.ruleSet.tdsrCap', 7)`,
  },
  {
    description: 'of a newer version',
    reason: 'NEWER_VERSION',
    expression: `json_set(rules, '$.schemaVersion', 2)`,
  },
])('stored rules that are $description', ({ reason, expression }) => {
  beforeEach(async () => {
    await (await launchStorage()).saveRules(EDITED_RULE_SET);
    file.executeSql(`UPDATE settings SET rules = ${expression}`);
  });

  it('give way to the built-in rules, with the reason', async () => {
    const storage = await launchStorage();

    expect(storage.getPlanState().ruleSet).toBe(BUILT_IN_RULE_SET);
    expect(storage.getSavedState().unreadableRulesReason).toBe(reason);
  });

  it('are unchanged by other writes', async () => {
    const expectedRows = file.selectRows('SELECT hex(rules) FROM settings');

    const storage = await launchStorageWithProfiles('Client A');
    await storage.savePreparedBy({ ...EMPTY_PREPARED_BY, agency: 'Agency A' });

    expect(file.selectRows('SELECT hex(rules) FROM settings')).toEqual(expectedRows);
  });

  it('are not overwritten by an edit', async () => {
    const storage = await launchStorage();

    await expect(storage.saveRules(EDITED_RULE_SET)).rejects.toMatchObject({
      failure: { code: 'STORED_RULES_UNREADABLE' },
    });
  });

  it('are deleted by a reset', async () => {
    await (await launchStorage()).resetRules();

    expect((await launchStorage()).getSavedState().unreadableRulesReason).toBeNull();
  });
});

describe('stored rules that lack a field of a later version', () => {
  it('keep their edits and take the built-in value of that field', async () => {
    await (await launchStorage()).saveRules(EDITED_RULE_SET);
    file.executeSql(`UPDATE settings SET rules = json_remove(rules, '$.ruleSet.gstPct')`);

    expect((await launchStorage()).getPlanState().ruleSet).toEqual(EDITED_RULE_SET);
  });
});

describe('the version 1 database', () => {
  beforeEach(() =>
    file.executeSql(readFileSync(require.resolve('../../test/fixtures/database-v1.sql'), 'utf8')),
  );

  it('opens with every field of its profiles, rules and prepared-by details', async () => {
    const { profiles, rules, preparedBy } = require('../../test/fixtures/backup-v1.json');

    const storage = await launchStorage();

    expect(storage.getSavedState()).toMatchObject({
      profiles,
      editedRules: rules,
      preparedBy,
      skippedProfiles: [],
    });
  });

  it('opens with its unsaved work', async () => {
    const storage = await launchStorage();

    expect([storage.draft.wasRestored, getDraftPrice(storage)]).toEqual([true, 1_450_000]);
  });
});
