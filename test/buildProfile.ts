import { randomUUID } from 'node:crypto';
import { DEFAULT_PLAN_INPUT, type Profile } from '../src/domain';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: randomUUID(),
    name: 'Client A',
    createdAt: '2027-01-09T10:00:00.000Z',
    updatedAt: '2027-01-09T10:00:00.000Z',
    ...DEFAULT_PLAN_INPUT,
    saleWorksheet: null,
    ...overrides,
  };
}

/** Profiles named "Client 1" to "Client `count`". */
export function buildProfiles(count: number, overrides: Partial<Profile> = {}): Profile[] {
  return Array.from({ length: count }, (_, index) =>
    buildProfile({ name: `Client ${index + 1}`, ...overrides }),
  );
}
