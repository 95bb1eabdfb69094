import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '../core/useRequiredContext';
import { readJson, writeJson } from '../db/jsonStorage';
import { PREFERENCES_KEY } from '../db/storageKeys';
import type { AppServices } from '../services/appServices';

/** Settings of this phone. They do not sync. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  units: 'metric' | 'imperial';
  recentSpeciesNames: string[];
}

interface PreferenceState {
  preferences: Preferences;
  loadPreferences: () => Promise<void>;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export type PreferenceStore = StoreApi<PreferenceState>;

export function createPreferenceStore({
  keyValueStorage,
  locale,
}: Pick<AppServices, 'keyValueStorage' | 'locale'>): PreferenceStore {
  return createStore<PreferenceState>((setState, getState) => ({
    preferences: {
      appearance: 'system',
      units: locale.isMetric ? 'metric' : 'imperial',
      recentSpeciesNames: [],
    },
    async loadPreferences() {
      const storedPreferences = await readJson<Preferences>(keyValueStorage, PREFERENCES_KEY);
      setState({ preferences: { ...getState().preferences, ...storedPreferences } });
    },
    async updatePreferences(changes) {
      const preferences = { ...getState().preferences, ...changes };
      setState({ preferences });
      await writeJson(keyValueStorage, PREFERENCES_KEY, preferences);
    },
  }));
}

export const PreferenceStoreContext = createContext<PreferenceStore | null>(null);

export function usePreferenceState<Value>(selector: (state: PreferenceState) => Value): Value {
  return useStore(useRequiredContext(PreferenceStoreContext, 'PreferenceStoreContext'), selector);
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return usePreferenceState((state) => state.preferences[name]);
}
