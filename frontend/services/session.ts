/** Starts, restores and ends the signed-in session. */

import { replaceEqualDeep } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import { cancelConfirmation } from '@/stores/confirmationStore';
import { setActiveMember, useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';

import { type Account, getAccount, type Membership, type Role } from './api/generated';
import { queryClient } from './api/queryClient';
import { getDeviceServices } from './device/deviceServices';
import { closeQueryStorage, openQueryStorage } from './storage/queryStorage';

/** Uses no network, so that the app opens offline. */
export async function restoreSession(): Promise<void> {
  await useSessionStore.persist.rehydrate();
  const token = await getDeviceServices().tokenStorage.readToken();
  const { account } = useSessionStore.getState();
  if (token === null || account === null) return clearSession();

  await openQueryStorage(account.id);
  useSessionStore.setState({ token });
}

export async function startSession(token: string): Promise<void> {
  const { data: account } = await getAccount({ auth: token });
  await getDeviceServices().tokenStorage.writeToken(token);
  await openQueryStorage(account.id);
  useSessionStore.setState({ token, account });
}

/** Fetches the account into the session store, and resets the cache if a membership has gone. */
export async function refreshAccount(): Promise<Account> {
  const { data: account } = await getAccount();
  const previousAccount = useSessionStore.getState().account;
  if (previousAccount?.id !== account.id) return account;

  useSessionStore.setState({ account: replaceEqualDeep(previousAccount, account) });
  const memberIds = account.memberships.map(({ id }) => id);
  const endedMembership = previousAccount.memberships.find(({ id }) => !memberIds.includes(id));
  if (endedMembership) {
    void queryClient.resetQueries();
    const role = i18n.t(`common.role.${endedMembership.role}`);
    showToast(i18n.t('common.accessEnded', { school: endedMembership.school.name, role }), 'error');
  }
  return account;
}

/** Removes the token and all cached data. The roll queue stays. */
export async function clearSession(): Promise<void> {
  useSessionStore.setState({ token: null, account: null, activeMemberId: null });
  // An open dialog can name a pupil, and would stay above Sign-in.
  cancelConfirmation();
  const { tokenStorage, sharing } = getDeviceServices();
  await Promise.all([tokenStorage.deleteToken(), closeQueryStorage(), sharing.deleteCachedFiles()]);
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
