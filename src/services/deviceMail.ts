import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import type { Mail } from './Services';

export const deviceMail: Mail = {
  isAvailable: () => isAvailableAsync(),
  async composeDraft({ subject, attachmentUri }) {
    const { status } = await composeAsync({ subject, attachments: [attachmentUri] });
    return status === MailComposerStatus.CANCELLED ? 'CANCELLED' : 'CLOSED';
  },
};
