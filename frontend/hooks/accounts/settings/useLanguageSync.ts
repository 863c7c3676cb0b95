import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { updateAccount } from '@/services/api/generated';
import { reportError } from '@/services/errorReporting';
import { refreshAccount } from '@/services/session';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';

/** Sends the app's language to the server, which writes the account's alert messages in it. */
export function useLanguageSync(): void {
  const language = usePreferencesStore((state) => state.language);
  const serverLanguage = useSessionStore((state) => state.account?.language);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline && serverLanguage !== undefined && serverLanguage !== language) {
      updateAccount({ body: { language } }).then(refreshAccount).catch(reportError);
    }
  }, [isOnline, language, serverLanguage]);
}
