import { createStore, type StoreApi } from 'zustand/vanilla';

import type { User } from '../api/types';
import { LANGUAGES } from '../domain/languages';
import { NAVIGATION_APPS, type NavigationApp } from '../domain/navigationUrls';
import type { KeyValueStorage } from '../platform/types';
import * as v from '../treeShaken/valibot';
import { readStoredValue, writeStoredValue } from './storage';

const SETTINGS_KEY = 'settings';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

export const preferencesSchema = v.object({
  language: v.picklist(['system', ...LANGUAGES]),
  theme: v.picklist(THEME_SETTINGS),
  shareUsage: v.boolean(),
});

const settingsSchema = v.object({
  version: v.literal(1),
  /** The settings that follow the account. */
  preferences: preferencesSchema,
  /** The changes to `preferences` that the server has not confirmed, and whose they are. */
  pendingChanges: v.partial(preferencesSchema),
  ownerId: v.nullable(v.string()),
  /** Null asks each time. It stays on the device, because installed apps differ. */
  navigationApp: v.nullable(v.picklist(NAVIGATION_APPS)),
});

type Preferences = v.InferOutput<typeof preferencesSchema>;
type Settings = v.InferOutput<typeof settingsSchema>;

export interface SettingsState extends Settings {
  load(): Promise<void>;
  changePreferences(changes: Partial<Preferences>): void;
  /** Marks `sentChanges` as synced, except those that have changed again since. */
  confirmChanges(sentChanges: Partial<Preferences>): void;
  /** Takes over the account's preferences. The same user's pending changes take precedence. */
  adoptAccount(user: User): void;
  setNavigationApp(navigationApp: NavigationApp | null): void;
  /** Returns to the defaults without writing to storage. */
  reset(): void;
}

export type SettingsStore = StoreApi<SettingsState>;

const DEFAULT_SETTINGS: Settings = {
  version: 1,
  preferences: { language: 'system', theme: 'system', shareUsage: false },
  pendingChanges: {},
  ownerId: null,
  navigationApp: null,
};

export function createSettingsStore(
  storage: KeyValueStorage,
  onStorageError: (error: unknown) => void,
): SettingsStore {
  return createStore<SettingsState>((set, get) => {
    function saveSettings(changes: Partial<Settings>): void {
      set(changes);
      writeStoredValue(storage, SETTINGS_KEY, v.parse(settingsSchema, get())).catch(onStorageError);
    }

    return {
      ...DEFAULT_SETTINGS,
      reset: () => set(DEFAULT_SETTINGS),
      setNavigationApp: (navigationApp) => saveSettings({ navigationApp }),

      async load() {
        set((await readStoredValue(storage, SETTINGS_KEY, settingsSchema)) ?? DEFAULT_SETTINGS);
      },

      changePreferences(changes) {
        saveSettings({
          preferences: { ...get().preferences, ...changes },
          pendingChanges: { ...get().pendingChanges, ...changes },
        });
      },

      confirmChanges(sentChanges) {
        const unsentEntries = Object.entries(get().pendingChanges).filter(
          ([name, value]) => sentChanges[name as keyof Preferences] !== value,
        );
        saveSettings({ pendingChanges: Object.fromEntries(unsentEntries) });
      },

      adoptAccount({ id, language, theme, shareUsage }) {
        const pendingChanges = get().ownerId === id ? get().pendingChanges : {};
        saveSettings({
          preferences: { language, theme, shareUsage, ...pendingChanges },
          pendingChanges,
          ownerId: id,
        });
      },
    };
  });
}
