import { INPUT_RANGES } from '../../domain';
import { findStopPosition, getStops } from './scale';

describe('getStops', () => {
  it.each(Object.entries(INPUT_RANGES))('spans the %s range', (_, range) => {
    const stops = getStops(range);

    expect([stops[0], stops.at(-1)]).toEqual([range.min, range.max]);
  });

  it.each(Object.entries(INPUT_RANGES))('gives the %s range at most 201 stops', (_, range) => {
    expect(getStops(range).length).toBeLessThanOrEqual(201);
  });

  it('gives 2.6 exactly on the rate scale', () => {
    expect(getStops(INPUT_RANGES.ratePct)[52]).toBe(2.6);
  });

  it('widens the price step above 1,000,000', () => {
    expect(getStops(INPUT_RANGES.price).slice(89, 92)).toEqual([990_000, 1_000_000, 1_020_000]);
  });
});

describe('findStopPosition', () => {
  it.each([
    [0, 0],
    [10, 1],
    [15, 1.25],
    [30, 2],
    [99, 2],
  ])('puts %d at %d', (value, expectedPosition) => {
    expect(findStopPosition([0, 10, 30], value)).toBe(expectedPosition);
  });
});
