/** Starts, restores and ends the signed-in session. */

import { replaceEqualDeep } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import { cancelConfirmation } from '@/stores/confirmationStore';
import { setActiveMember, useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';

import { type Account, getAccount, type Membership, type Role } from './api/generated';
import { client } from './api/generated/client.gen';
import { queryClient } from './api/queryClient';
import { closeQueryCache, openQueryCache } from './api/queryPersistence';
import { getDeviceServices } from './device/deviceServices';
import { reportError } from './errorReporting';
import { migrateFormat1, removeFormat1Queries } from './offline/format1Migration';
import {
  closeOfflineStore,
  deleteSchoolDownloads,
  getOpenSession,
  openOfflineStore,
} from './offline/offlineStore';
import { refreshOfflineData } from './offline/syncScheduler';

async function openSession(token: string, account: Account): Promise<void> {
  const session = { serverUrl: client.getConfig().baseURL ?? '', userId: account.id, token };
  await Promise.all([openOfflineStore(session), openQueryCache(session)]);
  await migrateFormat1(session, account.memberships);
  useSessionStore.setState({ token, account });
}

/** Uses no network, so that the app opens offline. */
export async function restoreSession(): Promise<void> {
  await useSessionStore.persist.rehydrate();
  const token = await getDeviceServices().tokenStorage.readToken();
  const { account } = useSessionStore.getState();
  if (token === null || account === null) return clearSession();

  await openSession(token, account);
}

export async function startSession(token: string): Promise<void> {
  const { data: account } = await getAccount({ auth: token });
  await getDeviceServices().tokenStorage.writeToken(token);
  await openSession(token, account);
}

/** Another membership in the same school downloads its data again. */
function clearEndedMembership({ role, school }: Membership): void {
  void queryClient.resetQueries();
  deleteSchoolDownloads(getOpenSession(), school.id).then(refreshOfflineData, reportError);
  const names = { school: school.name, role: i18n.t(`common.role.${role}`) };
  showToast(i18n.t('common.accessEnded', names), 'error');
}

/** Fetches the account into the session store, and clears the data of ended memberships. */
export async function refreshAccount(): Promise<Account> {
  const { data: account } = await getAccount();
  const previousAccount = useSessionStore.getState().account;
  if (previousAccount?.id !== account.id) return account;

  useSessionStore.setState({ account: replaceEqualDeep(previousAccount, account) });
  const memberIds = account.memberships.map(({ id }) => id);
  previousAccount.memberships
    .filter(({ id }) => !memberIds.includes(id))
    .forEach(clearEndedMembership);
  return account;
}

/** Removes the token and all cached data. The queue and the drafts stay. */
export async function clearSession(): Promise<void> {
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

export async function expireSession(): Promise<void> {
  await clearSession();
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
