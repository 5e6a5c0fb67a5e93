import { shareAsync } from 'expo-sharing';
import type { SharedFileType, Sharing } from './Services';

// Android reads `mimeType`; iOS reads `UTI`.
const TYPE_IDENTIFIERS: Record<SharedFileType, { mimeType: string; UTI: string }> = {
  PDF: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  JSON: { mimeType: 'application/json', UTI: 'public.json' },
};

export const deviceSharing: Sharing = {
  shareFile: (uri, { fileType, dialogTitle }) =>
    shareAsync(uri, { ...TYPE_IDENTIFIERS[fileType], dialogTitle }),
};
