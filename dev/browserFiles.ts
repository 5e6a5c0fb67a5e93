import type { Files } from '../src/services/Services';

const filesByUri = new Map<string, File>();

export function addFile(directory: string, file: File): string {
  const uri = `preview://${directory}/${file.name}`;
  filesByUri.set(uri, file);
  return uri;
}

function getFile(uri: string): File {
  const file = filesByUri.get(uri);
  if (!file) throw new Error(`No file at uri "${uri}"`);
  return file;
}

/** A report is printable HTML here, so its `.pdf` extension becomes `.html`. */
export function downloadFile(uri: string) {
  const file = getFile(uri);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name.replace(/\.pdf$/, '.html');
  link.click();
}

function showFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const browserFiles: Files = {
  writeText: async (directory, fileName, text) => addFile(directory, new File([text], fileName)),
  async moveFile(sourceUri, directory, fileName) {
    const source = getFile(sourceUri);
    filesByUri.delete(sourceUri);
    return addFile(directory, new File([source], fileName, { type: source.type }));
  },
  listFiles: async (directory) =>
    [...filesByUri]
      .filter(([uri]) => uri.startsWith(`preview://${directory}/`))
      .map(([uri, file]) => ({ uri, modifiedAtMs: file.lastModified })),
  async deleteFile(uri) {
    filesByUri.delete(uri);
  },
  async pickFile() {
    const file = await showFileChooser();
    return file ? { uri: addFile('picked', file), name: file.name, sizeBytes: file.size } : null;
  },
  readText: (uri) => getFile(uri).text(),
};
