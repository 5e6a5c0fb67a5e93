import appConfig from '../app.json';
import type { Services } from '../src/services/Services';
import { addFile, browserFiles, downloadFile } from './browserFiles';
import { browserPersistence } from './browserPersistence';
import { applyFault } from './previewControls';

function doNothing() {}

/** Stand-ins for the browser preview. Sharing and mail download the file. */
export function createBrowserServices(): Services {
  return {
    persistence: browserPersistence,
    printer: {
      marginSource: 'CSS',
      async printToFile(html) {
        await applyFault('print');
        return addFile('print', new File([html], `${crypto.randomUUID()}.pdf`, { type: 'text/html' }));
      },
    },
    sharing: {
      async shareFile(uri) {
        await applyFault('share');
        downloadFile(uri);
      },
    },
    mail: {
      isAvailable: async () => window.previewControls?.isMailAvailable ?? true,
      async composeDraft({ attachmentUri }) {
        await applyFault('mail');
        if (window.previewControls?.isMailCancelled) return 'CANCELLED';
        downloadFile(attachmentUri);
        return 'CLOSED';
      },
    },
    files: browserFiles,
    haptics: { playSelection: doNothing, playSuccess: doNothing, playWarning: doNothing },
    backButton: { addListener: () => doNothing },
    screenReader: { moveFocus: doNothing },
    clock: { getCurrentDate: () => new Date() },
    idGenerator: { createUuid: () => crypto.randomUUID() },
    splashScreen: { hide: doNothing },
    appVersion: appConfig.expo.version,
  };
}
