import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import type { Mail } from './Services';

export const deviceMail: Mail = {
  isAvailable: () => isAvailableAsync(),
  async composeDraft({ subject, body, attachmentUri }) {
    const { status } = await composeAsync({ subject, body, attachments: [attachmentUri] });
    return status === MailComposerStatus.CANCELLED ? 'CANCELLED' : 'CLOSED';
  },
};
