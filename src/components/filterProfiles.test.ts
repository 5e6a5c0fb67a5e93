import { buildProfile } from '../../test/buildProfile';
import { filterProfiles } from './filterProfiles';

const PROFILES = ['Client A (resale)', 'New EC', '陈伟 🏠', 'Café unit'].map((name) =>
  buildProfile({ name }),
);

it.each([
  [' NEW ec ', ['New EC']],
  ['resale client', ['Client A (resale)']],
  ['(', ['Client A (resale)']],
  ['陈', ['陈伟 🏠']],
  ['cafe\u0301', ['Café unit']],
  ['penthouse', []],
])('matches %j', (query, expectedNames) => {
  expect(filterProfiles(PROFILES, query).map(({ name }) => name)).toEqual(expectedNames);
});

it('returns every profile for a blank query', () => {
  expect(filterProfiles(PROFILES, ' ')).toBe(PROFILES);
});
