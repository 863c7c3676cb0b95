/** Removes from the phone what the account may no longer read. */

import { hashKey } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import { cancelConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';

import { getAccountQueryKey, type Membership } from './api/generated';
import { queryClient } from './api/queryClient';
import { getDeviceServices } from './device/deviceServices';
import { reportError } from './errorReporting';
import { expireSavedRolls } from './offline/downloads';
import { deleteSchoolDownloads, getOpenSession } from './offline/offlineStore';
import { refreshOfflineData } from './offline/syncScheduler';

function subtractIds(ids: string[] = [], otherIds: string[] = []): string[] {
  return ids.filter((id) => !otherIds.includes(id));
}

/** Whatever the account still has in the school is downloaded again. */
function clearSchoolData(schoolId: string): void {
  cancelConfirmation();
  void queryClient.resetQueries();
  getDeviceServices().sharing.deleteCachedFiles().catch(reportError);
  deleteSchoolDownloads(getOpenSession(), schoolId).then(refreshOfflineData, reportError);
}

/** Resetting a query also deletes its stored copy. */
function clearPupilData(pupilId: string): void {
  void queryClient.resetQueries({
    predicate: ({ queryKey, queryHash, state }) =>
      queryHash !== hashKey(getAccountQueryKey()) &&
      JSON.stringify([queryKey, state.data]).includes(pupilId),
  });
}

function handleMembershipEnd({ role, school }: Membership): void {
  clearSchoolData(school.id);
  const names = { school: school.name, role: i18n.t(`common.role.${role}`) };
  showToast(i18n.t('common.accessEnded', names), 'error');
}

function handleScopeChanges(previous: Membership, current: Membership): void {
  subtractIds(previous.child_ids, current.child_ids).forEach(clearPupilData);
  if (subtractIds(previous.supervised_class_ids, current.supervised_class_ids).length > 0) {
    clearSchoolData(current.school_id);
  } else if (subtractIds(current.supervised_class_ids, previous.supervised_class_ids).length > 0) {
    // An incremental download would omit the new class's earlier rolls.
    expireSavedRolls(getOpenSession(), current.school_id).then(refreshOfflineData, reportError);
  }
}

export function handleAccessChanges(
  previousMemberships: Membership[],
  memberships: Membership[],
): void {
  for (const previous of previousMemberships) {
    const current = memberships.find(({ id }) => id === previous.id);
    if (current) handleScopeChanges(previous, current);
    else handleMembershipEnd(previous);
  }
}
