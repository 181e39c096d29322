import { SECOND_MS } from '@eightcount/domain/durations';
import { isTimeZone } from '@eightcount/domain/timeZones';
import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { createHttpClient, type HttpClient } from '../api/httpClient';
import type { LocaleSettings, Localization } from '../ports/Localization';
import type { Ports } from '../ports/Ports';
import { createPreferenceStore, type PreferenceStore } from './preferenceStore';
import { loadSessionStore, type SessionStore } from './sessionStore';

/** State that lasts as long as the app runs, whoever is signed in. */
export interface Services {
  httpClient: HttpClient;
  sessionStore: SessionStore;
  preferenceStore: PreferenceStore;
  localeStore: StoreApi<LocaleSettings>;
  /** `offsetMs` is the server's time minus the device's. */
  clockStore: StoreApi<{ offsetMs: number }>;
}

export function readLocaleSettings(localization: Localization): LocaleSettings {
  const settings = localization.getSettings();
  return isTimeZone(settings.timeZone) ? settings : { ...settings, timeZone: 'UTC' };
}

export async function loadServices({
  network,
  secureStorage,
  storage,
  localization,
  errorReporter,
}: Ports): Promise<Services> {
  const clockStore = createStore(() => ({ offsetMs: 0 }));

  function updateClockOffset(serverTime: Date): void {
    const offsetMs = serverTime.getTime() - Date.now();
    // A smaller difference is network latency.
    if (Math.abs(offsetMs - clockStore.getState().offsetMs) > SECOND_MS) clockStore.setState({ offsetMs });
  }

  return {
    httpClient: createHttpClient(network, updateClockOffset),
    sessionStore: await loadSessionStore(secureStorage, errorReporter.report),
    preferenceStore: createPreferenceStore(storage),
    localeStore: createStore(() => readLocaleSettings(localization)),
    clockStore,
  };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
