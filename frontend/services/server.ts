/** Selects the server. The app uses one at a time, and changes it only after a sign-out. */

import { i18n } from '@/i18n';
import { requestConfirmation } from '@/stores/confirmationStore';
import { useServerStore } from '@/stores/serverStore';
import { useSessionStore } from '@/stores/sessionStore';
import { discardSignIn, restoreSignIn } from '@/stores/signInStore';
import { formatServerUrl, parseServerUrl } from '@/utils/domain/serverUrls';

import { ApiError, isConnectionError } from './api/errors';
import type { ServerInfo } from './api/generated';
import { configureApiClient, httpClient } from './api/httpClient';
import { signOut } from './signOut';

export function activateServer(serverUrl: string): void {
  configureApiClient(serverUrl);
  useServerStore.setState({ versionMismatch: undefined });
  if (useSessionStore.getState().serverUrl !== serverUrl) useSessionStore.setState({ serverUrl });
}

/** The stored server takes precedence, so that a new build's default receives no earlier token. */
export async function restoreServer(apiUrl: string | undefined): Promise<void> {
  const defaultUrl = apiUrl && (parseServerUrl(apiUrl) ?? apiUrl);
  useServerStore.setState({ defaultUrl });
  await Promise.all([useSessionStore.persist.rehydrate(), restoreSignIn()]);
  const serverUrl = useSessionStore.getState().serverUrl ?? defaultUrl;
  // Version 1.0.0 stored no address. Without a default, its session belongs to no known server.
  if (serverUrl === undefined) useSessionStore.setState({ account: null });
  else activateServer(serverUrl);
}

function buildAddressError(code: string): ApiError {
  return new ApiError(code, undefined, { server: code });
}

/** Rejects unless a Nipo server that supports this app answers at serverUrl. It sends no token. */
export async function checkServer(serverUrl: string): Promise<void> {
  try {
    const { data } = await httpClient.get<Partial<ServerInfo>>('/server', {
      baseURL: serverUrl,
      headers: { Authorization: false },
      responseType: 'json',
    });
    if (data?.product === 'nipo') return;
  } catch (error) {
    // A wrong address, another site and a carrier's top-up page cannot be told apart.
    if (!isConnectionError(error)) throw error;
  }
  throw buildAddressError('server_not_found');
}

/** Signs out of the active server, whose queue stays stored under its address. */
export async function changeServer(serverUrl: string): Promise<void> {
  // Only a development build can have a default without TLS.
  const allowsHttp = useServerStore.getState().defaultUrl?.startsWith('http:');
  if (serverUrl.startsWith('http:') && !allowsHttp) throw buildAddressError('server_insecure');
  await checkServer(serverUrl);
  if (serverUrl === useSessionStore.getState().serverUrl) return;

  await signOut();
  discardSignIn();
  activateServer(serverUrl);
}

/** Asks before the first request to a server that a link names. Resolves to whether it is active. */
export async function confirmServer(serverUrl: string): Promise<boolean> {
  const { serverUrl: activeUrl, account } = useSessionStore.getState();
  if (serverUrl === activeUrl) return true;

  const host = formatServerUrl(serverUrl);
  const signOutWarning =
    account && i18n.t('auth.server.signOutWarning', { host: formatServerUrl(activeUrl ?? '') });
  const isConfirmed = await requestConfirmation({
    title: i18n.t('auth.server.confirmTitle', { host }),
    message: [i18n.t('auth.server.confirmMessage'), signOutWarning].filter(Boolean).join('\n\n'),
    confirmLabel: i18n.t(account ? 'auth.server.signOutAndConnect' : 'auth.server.connect'),
    isDestructive: account !== null,
  });
  if (isConfirmed) await changeServer(serverUrl);
  return isConfirmed;
}
