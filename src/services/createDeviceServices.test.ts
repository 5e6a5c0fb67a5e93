import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseSync } from 'expo-sqlite';
import { createStore } from 'tinybase';
import { version } from '../../package.json';
import { createDeviceServices } from './createDeviceServices';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid-from-expo-crypto' }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn(() => ({})) }));

beforeEach(() => jest.clearAllMocks());

it('opens one database for every persister', () => {
  const { persistence } = createDeviceServices();

  persistence.createPersister(createStore(), { tableName: 'profiles' });
  persistence.createPersister(createStore(), { tableName: 'draft' });

  expect(openDatabaseSync.mock.calls).toEqual([['planner.db']]);
});

it('opens the database again after a failure', () => {
  const { persistence } = createDeviceServices();
  const createPersister = () => persistence.createPersister(createStore(), { tableName: 'profiles' });
  openDatabaseSync.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });

  expect(createPersister).toThrow('unable to open database file');
  expect(createPersister).not.toThrow();
});

it('keeps the splash screen visible', () => {
  createDeviceServices();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();
});

it('hides the splash screen on request', () => {
  createDeviceServices().splashScreen.hide();

  expect(hide).toHaveBeenCalledTimes(1);
});

it('takes ids from expo-crypto', () => {
  expect(createDeviceServices().idGenerator.createUuid()).toBe('uuid-from-expo-crypto');
});

it('reports the version of package.json', () => {
  expect(createDeviceServices().appVersion).toBe(version);
});
