import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow } from '@/components/ui';
import { useMembership } from '@/hooks/useMembership';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { getEarliestTeacherRollDate, getLessonKey } from '@/utils/domain/rolls';
import { formatLessonTime } from '@/utils/formatting/rolls';

/** The drafts of the days that Home no longer lists. */
export function ExpiredDraftReminder({ today }: { today: string }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { school_id } = useMembership();
  const drafts = useOfflineStore((store) =>
    Object.values(store.drafts).filter(
      ({ slot, date }) => slot.school_id === school_id && date < getEarliestTeacherRollDate(today),
    ),
  );
  return drafts.map((draft) => (
    <ListRow
      key={getLessonKey(draft)}
      isOutlined
      title={t('rolls.home.expiredDraft', { className: draft.slot.class_name })}
      subtitle={formatLessonTime(draft, today)}
      leading={<IconCircle name="create" tone="warning" />}
      onPress={() => navigation.navigate('TakeRoll', { slotId: draft.slot.id, date: draft.date })}
    />
  ));
}
