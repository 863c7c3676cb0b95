import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import { useSignOut } from '@/hooks/accounts/auth/useSignOut';
import { useSessionStore } from '@/stores/sessionStore';

/** Resetting the boundary mounts a new navigator, which starts on its first screen. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore(({ account }) => account !== null);
  const confirmSignOut = useSignOut();
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState
        icon="construct"
        tone="warning"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.backToHome'), icon: 'home', onPress: resetErrorBoundary }}
      />
      {isSignedIn && (
        <Button variant="text" label={t('settings.signOut.label')} onPress={confirmSignOut} />
      )}
    </View>
  );
}
