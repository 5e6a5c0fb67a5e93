import { deleteExpiredFiles } from '../../services/deleteExpiredFiles';
import type { Services } from '../../services/Services';
import { renderReportHtml } from './html/renderReportHtml';
import { PAGE_MARGIN_PT } from './html/stylesheet';
import type { Report } from './model/report';

export const PRINT_TIMEOUT_MS = 30_000;

export type PrintResult = { status: 'READY'; uri: string } | { status: 'FAILED' | 'TIMED_OUT' };

async function writePdf(report: Report, fileName: string, services: Services): Promise<string> {
  const { printer, files } = services;
  await deleteExpiredFiles(services, 'reports');
  const printedUri = await printer.printToFile(
    renderReportHtml(report, printer.marginSource),
    PAGE_MARGIN_PT,
  );
  try {
    return await files.moveFile(printedUri, 'reports', fileName);
  } catch (error) {
    // The file holds client data, and nothing else cleans the printer's directory.
    await files.deleteFile(printedUri);
    throw error;
  }
}

/** Never rejects. A PDF that arrives after the timeout still moves to the reports directory, and expires there. */
export function printReport(report: Report, fileName: string, services: Services): Promise<PrintResult> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve({ status: 'TIMED_OUT' }), PRINT_TIMEOUT_MS);
    void writePdf(report, fileName, services)
      .then(
        (uri) => resolve({ status: 'READY', uri }),
        () => resolve({ status: 'FAILED' }),
      )
      .finally(() => clearTimeout(timeoutId));
  });
}
