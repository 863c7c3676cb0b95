import '../global.css';

import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Layer } from '@/components/ui/Layer';
import type { DeviceServices } from '@/services/device/types';
import { reportError } from '@/services/errorReporting';
import { startServices } from '@/services/startup';
import { useSessionStore } from '@/stores/sessionStore';
import { FONT_ASSETS } from '@/theme/fonts';

import { AppProviders } from './AppProviders';
import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { SessionEffects } from './SessionEffects';

void preventAutoHideAsync();

interface AppProps {
  /** The server to use until the user has chosen one. */
  apiUrl: string | undefined;
  services: DeviceServices;
}

export function App({ apiUrl, services }: AppProps): ReactElement | null {
  const [isReady, setIsReady] = useState(false);
  const accountId = useSessionStore((state) => state.account?.id);

  useEffect(() => {
    void Promise.all([
      startServices(apiUrl, services),
      loadAsync(FONT_ASSETS).catch(reportError),
    ]).then(() => {
      setIsReady(true);
      hideSplashScreen();
    });
  }, [apiUrl, services]);

  if (!isReady) return null;
  return (
    <AppProviders>
      <Layer>
        <ErrorBoundary
          FallbackComponent={CrashScreen}
          onError={reportError}
          resetKeys={[accountId]}
        >
          <RootNavigator />
        </ErrorBoundary>
      </Layer>
      {accountId !== undefined && <SessionEffects key={accountId} />}
    </AppProviders>
  );
}
