// The open storage and the settings stored in it.
import { createContext, use } from 'react';

export const StorageContext = createContext(null);
export const SettingsContext = createContext(null);
export const RestartContext = createContext(null);

/** Returns the context that operations take: the services, the database and the image directory. */
export function useStorage() {
  return use(StorageContext);
}

export function useSettings() {
  return use(SettingsContext);
}

/** Returns a function that reloads the stored data and remounts every screen. */
export function useRestart() {
  return use(RestartContext);
}
