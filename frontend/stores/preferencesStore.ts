import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { i18n, type Language } from '@/i18n';
import type { ColorScheme } from '@/theme/tokens';

interface PreferencesState {
  language: Language;
  theme: ColorScheme | 'system';
}

export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (): PreferencesState => ({
      language: getLocales()[0].languageCode === 'fr' ? 'fr' : 'en',
      theme: 'system',
    }),
    { name: 'preferences', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

usePreferencesStore.subscribe(({ language }) => void i18n.changeLanguage(language));
