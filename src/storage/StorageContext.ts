import { createContext, use } from 'react';
import type { Storage } from './openStorage';

export const StorageContext = createContext<Storage | null>(null);

export function useStorage(): Storage {
  const storage = use(StorageContext);
  if (!storage) throw new Error('useStorage requires a StorageContext provider');
  return storage;
}
