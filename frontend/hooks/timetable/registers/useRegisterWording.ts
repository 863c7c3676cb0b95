import { useEffect } from 'react';

import { i18n } from '@/i18n';
import { selectMembership, useSessionStore } from '@/stores/sessionStore';
import { getLocalDateTime } from '@/utils/domain/dates';
import { hasPermission } from '@/utils/domain/permissions';
import { getRecordUnit, type RecordUnit } from '@/utils/domain/rollModes';

function selectRecordUnit(state: Parameters<typeof selectMembership>[0]): RecordUnit {
  const membership = selectMembership(state);
  if (!state.account || !membership) return 'lesson';
  const memberships = hasPermission(membership, 'compareSchools')
    ? state.account.memberships
    : [membership];
  const { date: today } = getLocalDateTime(Date.now(), membership.school.timezone);
  return getRecordUnit(
    memberships.map(({ school }) => school),
    today,
  );
}

/** Makes the texts of a school that marks registers say days instead of lessons. */
export function useRegisterWording(): void {
  const unit = useSessionStore(selectRecordUnit);
  useEffect(() => {
    const namespace = unit === 'lesson' ? 'translation' : unit;
    if (i18n.options.defaultNS === namespace) return;
    i18n.setDefaultNamespace(namespace);
    // A mounted screen translates again only after this event.
    void i18n.changeLanguage(i18n.language);
  }, [unit]);
}
