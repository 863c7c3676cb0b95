/** Starts, restores and ends the signed-in session. */

import { replaceEqualDeep } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import { cancelConfirmation } from '@/stores/confirmationStore';
import { discardInterruption, recordInterruption } from '@/stores/formRecovery';
import { selectMembership, setActiveMember, useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';

import { handleAccessChanges } from './accessChanges';
import { ApiError } from './api/errors';
import { type Account, getAccount, type Membership, type Role } from './api/generated';
import { client } from './api/generated/client.gen';
import { closeQueryCache, openQueryCache } from './api/queryPersistence';
import { getDeviceServices } from './device/deviceServices';
import { migrateFormat1, removeFormat1Queries } from './offline/format1Migration';
import { closeOfflineStore, openOfflineStore } from './offline/offlineStore';

function getActiveServerUrl(): string {
  return client.getConfig().baseURL ?? '';
}

/** Rejects if the app has left serverUrl, since the next server would receive token. */
async function openSession(serverUrl: string, token: string, account: Account): Promise<void> {
  const session = { serverUrl, userId: account.id, token };
  await Promise.all([openOfflineStore(session), openQueryCache(session)]);
  await migrateFormat1(session, account.memberships);
  if (session.serverUrl !== getActiveServerUrl()) {
    await clearSession();
    throw new ApiError('network');
  }
  useSessionStore.setState({ token, account });
}

/** Uses no network, so that the app opens offline. */
export async function restoreSession(): Promise<void> {
  await useSessionStore.persist.rehydrate();
  const token = await getDeviceServices().tokenStorage.readToken();
  const { account } = useSessionStore.getState();
  if (token === null || account === null) return clearSession();

  await openSession(getActiveServerUrl(), token, account);
}

export async function startSession(token: string): Promise<void> {
  const serverUrl = getActiveServerUrl();
  const { data: account } = await getAccount({ auth: token });
  await getDeviceServices().tokenStorage.writeToken(token);
  await openSession(serverUrl, token, account);
}

let accountRequestCount = 0;
let appliedAccountRequestNumber = 0;

/** Fetches the account into the session store, and clears the data that it may no longer read. */
export async function refreshAccount(): Promise<Account> {
  const requestNumber = ++accountRequestCount;
  const { data: account } = await getAccount();
  const previousAccount = useSessionStore.getState().account;
  if (previousAccount?.id !== account.id) return account;
  // A response that was overtaken would end a membership that has just begun.
  if (requestNumber < appliedAccountRequestNumber) return previousAccount;

  appliedAccountRequestNumber = requestNumber;
  useSessionStore.setState({ account: replaceEqualDeep(previousAccount, account) });
  handleAccessChanges(previousAccount.memberships, account.memberships);
  return account;
}

/** Removes the token and all cached data. The queue and the drafts stay. */
async function closeSession(): Promise<void> {
  useSessionStore.setState({
    token: null,
    account: null,
    activeMemberId: null,
    unsentLanguage: undefined,
  });
  // An open dialog can name a pupil, and would stay above Sign-in.
  cancelConfirmation();
  const { tokenStorage, sharing } = getDeviceServices();
  await Promise.all([
    tokenStorage.deleteToken(),
    closeOfflineStore(),
    closeQueryCache(),
    removeFormat1Queries(),
    sharing.deleteCachedFiles(),
  ]);
}

export async function clearSession(): Promise<void> {
  discardInterruption();
  await closeSession();
}

/** Like clearSession, but the open forms' input is kept until the next sign-in. */
export async function expireSession(): Promise<void> {
  const state = useSessionStore.getState();
  if (state.account) recordInterruption(state.account.id, selectMembership(state)?.id);
  await closeSession();
  showToast(i18n.t('errors.unauthorized'), 'error');
}

/** When the active membership changes, the navigator opens its Home. */
export async function activateMembership(
  schoolId: string,
  role: Role,
): Promise<Membership | undefined> {
  const { memberships } = await refreshAccount();
  const membership = memberships.find((item) => item.school_id === schoolId && item.role === role);
  if (membership) setActiveMember(membership.id);
  return membership;
}
