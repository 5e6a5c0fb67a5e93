import { readFileSync } from 'node:fs';
import { buildBackupText } from '../../../test/buildBackupText';
import { buildPlanInput } from '../../../test/buildPlanInput';
import { buildProfile, buildProfiles } from '../../../test/buildProfile';
import { BUILT_IN_RULE_SET } from '../../domain';
import { getStorageFailure, MAX_BACKUP_SIZE_BYTES, MAX_PROFILE_COUNT, parseBackup } from '..';

const VERSION_1_TEXT = readFileSync(require.resolve('../../../test/fixtures/backup-v1.json'), 'utf8');
const VERSION_1_DOCUMENT = JSON.parse(VERSION_1_TEXT);

function getParseFailure(text) {
  try {
    parseBackup(text);
    return null;
  } catch (error) {
    return getStorageFailure(error);
  }
}

describe('parseBackup', () => {
  it('reads every field of the version 1 backup', () => {
    const { profiles, rules, preparedBy } = VERSION_1_DOCUMENT;

    expect(parseBackup(VERSION_1_TEXT)).toMatchObject({ profiles, rules, preparedBy });
  });

  it.each([
    ['a byte order mark', `\uFEFF${VERSION_1_TEXT}`],
    ['CRLF line ends', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(VERSION_1_DOCUMENT, null, '\t')],
    ['no whitespace', JSON.stringify(VERSION_1_DOCUMENT)],
    ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(VERSION_1_DOCUMENT).reverse()))],
  ])('reads the same backup with %s', (_description, text) => {
    expect(parseBackup(text)).toEqual(parseBackup(VERSION_1_TEXT));
  });

  it.each([
    ['an empty file', '', 'BACKUP_WRONG_FILE'],
    ['a PDF', '%PDF-1.7', 'BACKUP_WRONG_FILE'],
    ["another app's JSON", '{"profiles":[]}', 'BACKUP_WRONG_FILE'],
    ['a truncated backup', VERSION_1_TEXT.slice(0, -200), 'BACKUP_DAMAGED'],
    [
      'a backup without profiles',
      JSON.stringify({ ...VERSION_1_DOCUMENT, profiles: null }),
      'BACKUP_DAMAGED',
    ],
    ['a newer backup', JSON.stringify({ ...VERSION_1_DOCUMENT, schemaVersion: 2 }), 'BACKUP_NEWER_VERSION'],
  ])('rejects %s', (_description, text, code) => {
    expect(getParseFailure(text)).toEqual({ code });
  });

  it('names the profile and the field that are invalid', () => {
    const invalidProfile = buildProfile({ name: 'Client B', ...buildPlanInput({ property: { price: 5 } }) });

    expect(getParseFailure(buildBackupText({ profiles: [buildProfile(), invalidProfile] }))).toEqual({
      code: 'BACKUP_INVALID_PROFILE',
      profileNumber: 2,
      profileName: 'Client B',
      fieldPath: 'property.price',
    });
  });

  it('names the rule that is invalid', () => {
    const rules = { basedOn: '2027-01-01', ruleSet: { ...BUILT_IN_RULE_SET, tdsrCap: 7 } };

    expect(getParseFailure(buildBackupText({ rules }))).toEqual({
      code: 'BACKUP_INVALID_SETTINGS',
      fieldPath: 'rules.ruleSet.tdsrCap',
    });
  });

  it('rejects too many profiles before it validates them', () => {
    const profiles = Array(MAX_PROFILE_COUNT + 1).fill({});

    expect(getParseFailure(buildBackupText({ profiles }))).toEqual({
      code: 'BACKUP_EXCEEDS_PROFILE_LIMIT',
      resultingCount: 2_001,
    });
  });
});

describe('serializeBackup', () => {
  it('writes names that survive a conversion to a legacy encoding', () => {
    const text = buildBackupText({ profiles: [buildProfile({ name: '陈伟 🏠 é' })] });

    const { profiles } = parseBackup(Buffer.from(text, 'latin1').toString('utf8'));

    expect(profiles[0].name).toBe('陈伟 🏠 é');
  });

  it('keeps the largest backup within the size that a restore accepts', () => {
    const buyer = { monthlyIncome: 500_000, monthlyVariableIncome: 500_000, cpfRetirementBalance: 5_000_000 };
    const profiles = buildProfiles(MAX_PROFILE_COUNT, {
      ...buildPlanInput({ buyers: Array(4).fill(buyer), property: { price: 20_000_000 } }),
      name: '🏠'.repeat(60),
      saleWorksheet: VERSION_1_DOCUMENT.profiles[0].saleWorksheet,
    });

    expect(buildBackupText({ profiles }).length).toBeLessThan(MAX_BACKUP_SIZE_BYTES);
  });
});
