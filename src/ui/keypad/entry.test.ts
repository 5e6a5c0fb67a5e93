import { INPUT_RANGES } from '../../domain';
import { applyKey } from './entry';

function typeKeys(keys, range) {
  return keys.reduce((entry, key) => applyKey(entry, key, range), '');
}

describe('applyKey', () => {
  it.each([
    {
      name: 'appends three zeros',
      keys: ['8', '5', '000'],
      range: INPUT_RANGES.price,
      expectedEntry: '85000',
    },
    { name: 'drops leading zeros', keys: ['000', '7'], range: INPUT_RANGES.price, expectedEntry: '7' },
    {
      name: 'deletes the last digit',
      keys: ['1', '2', 'DELETE'],
      range: INPUT_RANGES.price,
      expectedEntry: '1',
    },
    {
      name: 'stops one digit past the maximum',
      keys: [...'12345'],
      range: INPUT_RANGES.age,
      expectedEntry: '123',
    },
    {
      name: 'puts a zero before a leading point',
      keys: [...'.5'],
      range: INPUT_RANGES.ratePct,
      expectedEntry: '0.5',
    },
    { name: 'ignores a second point', keys: [...'1..6'], range: INPUT_RANGES.ratePct, expectedEntry: '1.6' },
    {
      name: 'ignores a third decimal',
      keys: [...'1.689'],
      range: INPUT_RANGES.ratePct,
      expectedEntry: '1.68',
    },
  ])('$name', ({ keys, range, expectedEntry }) => {
    expect(typeKeys(keys, range)).toBe(expectedEntry);
  });
});
