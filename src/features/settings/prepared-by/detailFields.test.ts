import { EMPTY_PREPARED_BY } from '../../../storage';
import { parseDetails } from './detailFields';

function parseEntry(key, text, storedText = '') {
  return parseDetails({ ...EMPTY_PREPARED_BY, [key]: text }, { ...EMPTY_PREPARED_BY, [key]: storedText });
}

it.each([
  ['name', ' 陈伟 <b> ', '陈伟 <b>'],
  ['ceaNumber', 'r 012345 a', 'R012345A'],
  ['ceaNumber', 'L3001234K', 'L3001234K'],
  ['phone', '\u202a+65 8000 0000\u202c', '+65 8000 0000'],
  ['email', 'agent@example.com ', 'agent@example.com'],
  ['email', '  ', ''],
])('reads the %s %j as %j', (key, text, expectedText) => {
  expect(parseEntry(key, text)).toEqual({
    details: { ...EMPTY_PREPARED_BY, [key]: expectedText },
    errors: {},
  });
});

it.each([
  ['agency', 'a'.repeat(101), /100 characters/],
  ['ceaNumber', '012345', /like R012345A/],
  ['phone', '8000 000', /at least 8 digits/],
  ['email', 'agent@example', /name@example\.com/],
])('refuses an invalid %s and keeps the stored one', (key, text, expectedError) => {
  const { details, errors } = parseEntry(key, text, 'stored');

  expect(errors[key]).toMatch(expectedError);
  expect(details[key]).toBe('stored');
});

it('accepts any stored text that the user has not changed', () => {
  expect(parseEntry('ceaNumber', 'pending', 'pending').errors).toEqual({});
});
