import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { deviceMail } from './deviceMail';

jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
}));

const DRAFT = { subject: 'Client A', attachmentUri: 'file:///cache/a.pdf' };

it('reports that no mail account is set up', async () => {
  isAvailableAsync.mockResolvedValue(false);

  await expect(deviceMail.isAvailable()).resolves.toBe(false);
});

it('attaches the file to the draft', async () => {
  composeAsync.mockResolvedValue({ status: 'sent' });

  await deviceMail.composeDraft(DRAFT);

  expect(composeAsync).toHaveBeenLastCalledWith({
    subject: 'Client A',

    attachments: ['file:///cache/a.pdf'],
  });
});

it.each([
  ['cancelled', 'CANCELLED'],
  ['sent', 'CLOSED'],
  ['saved', 'CLOSED'],
  ['undetermined', 'CLOSED'],
])('maps the status %s to %s', async (status, expectedResult) => {
  composeAsync.mockResolvedValue({ status });

  await expect(deviceMail.composeDraft(DRAFT)).resolves.toBe(expectedResult);
});
