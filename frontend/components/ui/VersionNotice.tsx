import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reportError } from '@/services/errorReporting';
import { checkServer } from '@/services/server';
import { useServerStore } from '@/stores/serverStore';
import { useSessionStore } from '@/stores/sessionStore';

import { Notice } from './Notice';

async function recheckVersion(): Promise<null> {
  try {
    await checkServer(useSessionStore.getState().serverUrl ?? '');
    useServerStore.setState({ versionMismatch: undefined });
  } catch (error) {
    reportError(error);
  }
  return null;
}

/** Shown while the app is too old or too new for its server, which it asks again on each return. */
export function VersionNotice({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation();
  const mismatch = useServerStore((state) => state.versionMismatch);
  useQuery({
    queryKey: ['serverVersion'],
    queryFn: recheckVersion,
    enabled: mismatch !== undefined,
    staleTime: 0,
  });
  if (!mismatch) return null;

  return (
    <Notice
      icon="arrow-up-circle"
      tone="warning"
      title={t(`errors.${mismatch}`)}
      message={t('auth.server.queueKept')}
      className={className}
    />
  );
}
