import type { Clock, Files, PickedFile } from '../src/services/Services';
import type { Faults } from './createFaults';

export function createFakeFiles(faults: Faults, clock: Clock) {
  const filesByUri = new Map<string, { text: string; modifiedAtMs: number }>();
  let pickedFile: PickedFile | null = null;

  function addFile(directory: string, fileName: string, text: string): string {
    const uri = `file:///cache/${directory}/${fileName}`;
    filesByUri.set(uri, { text, modifiedAtMs: clock.getCurrentDate().getTime() });
    return uri;
  }

  function getText(uri: string): string {
    const file = filesByUri.get(uri);
    if (!file) throw new Error(`No file at uri "${uri}"`);
    return file.text;
  }

  /** Sets the result of the next `pickFile`, which is otherwise a cancellation. */
  function setPickedFile(text: string, { name = 'backup.json', sizeBytes = Buffer.byteLength(text) } = {}) {
    pickedFile = { uri: addFile('picked', name, text), name, sizeBytes };
  }

  const files: Files = {
    async writeText(directory, fileName, text) {
      await faults.apply('writeFile');
      return addFile(directory, fileName, text);
    },
    async moveFile(sourceUri, directory, fileName) {
      await faults.apply('moveFile');
      const text = getText(sourceUri);
      filesByUri.delete(sourceUri);
      return addFile(directory, fileName, text);
    },
    async listFiles(directory) {
      await faults.apply('listFiles');
      return [...filesByUri]
        .filter(([uri]) => uri.startsWith(`file:///cache/${directory}/`))
        .map(([uri, { modifiedAtMs }]) => ({ uri, modifiedAtMs }));
    },
    async deleteFile(uri) {
      await faults.apply('deleteFile');
      if (!filesByUri.delete(uri)) throw new Error(`No file at uri "${uri}"`);
    },
    async pickFile() {
      await faults.apply('pickFile');
      const result = pickedFile;
      pickedFile = null;
      return result;
    },
    async readText(uri) {
      await faults.apply('readFile');
      return getText(uri);
    },
  };
  return { ...files, filesByUri, addFile, getText, setPickedFile };
}
