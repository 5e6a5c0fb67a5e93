import type { ExportDirectory, Services } from './Services';

/** On Android a share resolves before the receiving app has read the file, so an export is kept for an hour. */
const EXPORT_LIFETIME_MS = 60 * 60 * 1000;

/** Never rejects: a file that cannot be deleted is tried again next time, and the system may clear the cache. */
export async function deleteExpiredFiles(
  { files, clock }: Pick<Services, 'files' | 'clock'>,
  directory: ExportDirectory,
) {
  const expiryMs = clock.getCurrentDate().getTime() - EXPORT_LIFETIME_MS;
  const exportedFiles = await files.listFiles(directory).catch(() => []);
  const expiredFiles = exportedFiles.filter(({ modifiedAtMs }) => modifiedAtMs <= expiryMs);
  await Promise.allSettled(expiredFiles.map(({ uri }) => files.deleteFile(uri)));
}
