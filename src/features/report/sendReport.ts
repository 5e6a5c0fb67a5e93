import type { Services } from '../../services/Services';
import { showToast } from '../../ui/toast';
import { REPORT_LABEL, type Report } from './model/report';

export async function shareReport(uri: string, { sharing }: Services): Promise<void> {
  try {
    await sharing.shareFile(uri, { fileType: 'PDF', dialogTitle: 'Share the report' });
  } catch {
    showToast('error', 'The share sheet didn’t open. Your PDF is still here, so try again.');
  }
}

/** Never reports success, because Android gives the same result for a sent and a discarded draft. */
export async function emailReport(uri: string, report: Report, { mail }: Services): Promise<void> {
  // A subject is one line.
  const subject = `${REPORT_LABEL}: ${report.title.replace(/[\r\n]+/g, ' ')}`;
  try {
    const result = await mail.composeDraft({ subject, attachmentUri: uri });
    if (result === 'CANCELLED') showToast('info', 'Email cancelled. Your PDF is still here.');
  } catch {
    showToast('error', 'The email didn’t open. Try again, or use Share.');
  }
}
