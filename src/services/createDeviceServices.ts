import { randomUUID } from 'expo-crypto';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseSync } from 'expo-sqlite';
import appConfig from '../../app.json';
import { createSqlitePersistence } from './createSqlitePersistence';
import { deviceBackButton } from './deviceBackButton';
import { deviceFiles } from './deviceFiles';
import { deviceHaptics } from './deviceHaptics';
import { deviceMail } from './deviceMail';
import { devicePrinter } from './devicePrinter';
import { deviceScreenReader } from './deviceScreenReader';
import { deviceSharing } from './deviceSharing';
import type { Services } from './Services';

const DATABASE_NAME = 'planner.db';

/** Call before the first render: the splash screen then stays until `splashScreen.hide()`. */
export function createDeviceServices(): Services {
  void preventAutoHideAsync();

  return {
    persistence: createSqlitePersistence(() => openDatabaseSync(DATABASE_NAME)),
    printer: devicePrinter,
    sharing: deviceSharing,
    mail: deviceMail,
    files: deviceFiles,
    haptics: deviceHaptics,
    backButton: deviceBackButton,
    screenReader: deviceScreenReader,
    clock: { getCurrentDate: () => new Date() },
    idGenerator: { createUuid: randomUUID },
    splashScreen: { hide },
    appVersion: appConfig.expo.version,
  };
}
