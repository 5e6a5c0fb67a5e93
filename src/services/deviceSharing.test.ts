import { shareAsync } from 'expo-sharing';
import { deviceSharing } from './deviceSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it.each([
  ['PDF', 'application/pdf', 'com.adobe.pdf'],
  ['JSON', 'application/json', 'public.json'],
])('shares a %s file with its type for both platforms', async (fileType, mimeType, UTI) => {
  await deviceSharing.shareFile('file:///cache/a', { fileType, dialogTitle: 'Share' });

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/a', { mimeType, UTI, dialogTitle: 'Share' });
});
