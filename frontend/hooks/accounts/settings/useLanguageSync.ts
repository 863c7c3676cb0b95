import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { Language } from '@/i18n';
import { updateAccount } from '@/services/api/generated';
import { reportError } from '@/services/errorReporting';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';

/** Sets the language of the app and of the account, in which the server writes its messages. */
export function setAccountLanguage(language: Language): void {
  usePreferencesStore.setState({ language });
  useSessionStore.setState({ unsentLanguage: language });
}

async function sendLanguage(language: Language): Promise<void> {
  await updateAccount({ body: { language } });
  if (useSessionStore.getState().unsentLanguage === language) {
    useSessionStore.setState({ unsentLanguage: undefined });
  }
}

/** Sends the language that was selected in Settings, once the phone is online. */
export function useLanguageSync(): void {
  const unsentLanguage = useSessionStore((state) => state.unsentLanguage);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline && unsentLanguage) sendLanguage(unsentLanguage).catch(reportError);
  }, [isOnline, unsentLanguage]);
}
