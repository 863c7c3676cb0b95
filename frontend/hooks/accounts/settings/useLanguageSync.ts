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
  const { account, unsentLanguage } = useSessionStore.getState();
  if (account && unsentLanguage === language) {
    useSessionStore.setState({ account: { ...account, language }, unsentLanguage: undefined });
  }
}

/** Sends the language selected in Settings, and again after each account refresh if that fails. */
export function useLanguageSync(accountUpdatedAt: number): void {
  const unsentLanguage = useSessionStore((state) => state.unsentLanguage);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline && unsentLanguage) sendLanguage(unsentLanguage).catch(reportError);
  }, [accountUpdatedAt, isOnline, unsentLanguage]);
}
