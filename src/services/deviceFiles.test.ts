import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { deviceFiles } from './deviceFiles';

// expo-file-system is not mocked here: jest-expo backs it with Expo's own in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function createCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return file;
}

it('writes text over an earlier file of the same name', async () => {
  await deviceFiles.writeText('backups', 'a.json', 'earlier');

  const uri = await deviceFiles.writeText('backups', 'a.json', 'later');

  await expect(deviceFiles.readText(uri)).resolves.toBe('later');
});

it('moves a file over an earlier one of the same name', async () => {
  await deviceFiles.writeText('reports', 'a.pdf', 'earlier');

  const uri = await deviceFiles.moveFile(createCacheFile('1.pdf', 'later').uri, 'reports', 'a.pdf');

  expect(uri).toBe(new File(Paths.cache, 'reports', 'a.pdf').uri);
  await expect(deviceFiles.readText(uri)).resolves.toBe('later');
});

it('lists a file with its modification time', async () => {
  const uri = await deviceFiles.writeText('reports', 'b.pdf', 'text');

  await expect(deviceFiles.listFiles('reports')).resolves.toContainEqual({
    uri,
    modifiedAtMs: new File(uri).lastModified,
  });
});

it('deletes a file', async () => {
  const file = createCacheFile('c.pdf', 'text');

  await deviceFiles.deleteFile(file.uri);

  expect(file.exists).toBe(false);
});

it('gives the size of a picked file even when the picker omits it', async () => {
  const { uri } = createCacheFile('copy.json', '12345');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'backup.json' }] });

  await expect(deviceFiles.pickFile()).resolves.toEqual({ uri, name: 'backup.json', sizeBytes: 5 });
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

it('resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await expect(deviceFiles.pickFile()).resolves.toBeNull();
});
