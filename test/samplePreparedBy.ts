import type { PreparedBy } from '../src/storage';

export const SAMPLE_PREPARED_BY: PreparedBy = {
  name: 'Agent A',
  agency: 'Example Realty',
  ceaNumber: 'R000000A',
  phone: '+65 6000 0000',
  email: 'agent@example.com',
};
