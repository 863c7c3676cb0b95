import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useQueueEntries } from '@/hooks/rolls/sync/useQueueEntries';
import { useAccount } from '@/hooks/useMembership';
import { hasPermission } from '@/utils/domain/permissions';
import { formatDate } from '@/utils/formatting/dates';

const UNSENT_STATES = ['draft', 'queued', 'refused'];

/** Names the lessons whose rolls stay on the phone because the user's access has ended. */
export function UnsentRollsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const schoolIds = useAccount()
    .memberships.filter((membership) => hasPermission(membership, 'takeRoll'))
    .map(({ school_id }) => school_id);
  const lessonLabels = new Set(
    useQueueEntries()
      .filter(
        ({ state, slot }) => UNSENT_STATES.includes(state) && !schoolIds.includes(slot.school_id),
      )
      .map(
        ({ slot, date }) => `${slot.class_name} (${formatDate(date, 'dayMonth')}, ${slot.start})`,
      ),
  );
  if (lessonLabels.size === 0) return null;
  return (
    <Notice
      icon="cloud-offline"
      tone="warning"
      title={t('sync.unsentTitle', { count: lessonLabels.size })}
      message={t('sync.unsentMessage', { lessons: [...lessonLabels].join(', ') })}
    />
  );
}
