import { useSessionStore } from '@/stores/sessionStore';

import { deleteSession } from './api/generated';
import { reportError } from './errorReporting';
import { clearSession } from './session';

/** Clears the phone without waiting for the server, so that it works offline. */
export async function signOut(): Promise<void> {
  const { serverUrl, token } = useSessionStore.getState();
  await clearSession();
  if (serverUrl === null || token === null) return;
  deleteSession({ baseURL: serverUrl, auth: token }).catch(reportError);
}
