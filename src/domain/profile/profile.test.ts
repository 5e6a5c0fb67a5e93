import fc from 'fast-check';
import { getProfileNameKey, profileSchema } from '..';
import { planInputArbitrary, PROPERTY_TEST_OPTIONS } from '../../../test/arbitraries';
import { buildPlanInput } from '../../../test/buildPlanInput';
import { buildProfile } from '../../../test/buildProfile';

describe('profileSchema', () => {
  it('returns every field of a valid profile unchanged', () => {
    fc.assert(
      fc.property(planInputArbitrary, (input) => {
        const profile = buildProfile(input);

        expect(profileSchema.parse(profile)).toEqual(profile);
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });

  it('accepts a name of 60 code points that are each two UTF-16 units', () => {
    expect(profileSchema.safeParse(buildProfile({ name: '🏠'.repeat(60) })).success).toBe(true);
  });

  it.each([
    ['a blank name', { name: '  ' }, 'name'],
    ['a name of 61 characters', { name: 'a'.repeat(61) }, 'name'],
    ['a price below the minimum', buildPlanInput({ property: { price: 99_999 } }), 'property.price'],
    ['cents', buildPlanInput({ funds: { cash: 100.5 } }), 'funds.cash'],
    ['five buyers', buildPlanInput({ buyers: [{}, {}, {}, {}, {}] }), 'buyers'],
    ['an HDB loan on a private home', buildPlanInput({ loan: { source: 'HDB' } }), 'loan.source'],
  ])('rejects %s', (_, overrides, expectedPath) => {
    const { error } = profileSchema.safeParse(buildProfile(overrides));

    expect(error.issues.map(({ path }) => path.join('.'))).toEqual([expectedPath]);
  });
});

describe('getProfileNameKey', () => {
  it('ignores case, surrounding spaces and Unicode composition', () => {
    expect(getProfileNameKey(' CAFE\u0301 ')).toBe(getProfileNameKey('caf\u00e9'));
  });
});
