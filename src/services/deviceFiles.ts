import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import type { ExportDirectory, Files } from './Services';

function ensureDirectory(name: ExportDirectory): Directory {
  const directory = new Directory(Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}

export const deviceFiles: Files = {
  async writeText(directory, fileName, text) {
    const file = new File(ensureDirectory(directory), fileName);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  },
  async moveFile(sourceUri, directory, fileName) {
    const destination = new File(ensureDirectory(directory), fileName);
    await new File(sourceUri).move(destination, { overwrite: true });
    return destination.uri;
  },
  async listFiles(directory) {
    return ensureDirectory(directory)
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ uri: file.uri, modifiedAtMs: file.lastModified ?? 0 }));
  },
  async deleteFile(uri) {
    new File(uri).delete();
  },
  async pickFile() {
    // Any type, because mail and chat apps save a JSON attachment as text or as binary data.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    // `asset.size` is optional, so the size comes from the copy.
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: new File(asset.uri).size } : null;
  },
  readText: (uri) => new File(uri).text(),
};
