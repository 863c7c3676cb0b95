import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, IconCircle, ListRow } from '@/components/ui';
import { useLessonDeletions } from '@/hooks/timetable/useLessonDeletions';
import { useSlotVersions } from '@/hooks/timetable/useSlots';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { TimetableSlot } from '@/services/api/generated';
import { getSubstitutionListOptions } from '@/services/queries/timetable';
import { getEarliestTeacherRollDate } from '@/utils/domain/rolls';
import { formatDate } from '@/utils/formatting/dates';

function SubstitutionRows({ slot }: { slot: TimetableSlot }): ReactNode {
  const { t } = useTranslation();
  const substitutions = useScreenQuery(getSubstitutionListOptions(slot));
  const { deleteSubstitution } = useLessonDeletions();

  return substitutions.data?.map((substitution) => {
    const date = formatDate(substitution.date, 'dayMonth');
    return (
      <ListRow
        key={substitution.id}
        isOutlined
        title={substitution.teacher_name ?? t('common.formerMember')}
        subtitle={t('timetable.substitute.onDate', { date })}
        leading={<IconCircle name="swap-horizontal" tone="warning" />}
        trailing={
          <IconButton
            isPlain
            icon="trash-outline"
            label={t('timetable.substitute.remove', { date })}
            onPress={() => deleteSubstitution(substitution)}
          />
        }
      />
    );
  });
}

/** The recent and future substitutions of every version of the slot. */
export function SubstitutionList({ slot }: { slot: TimetableSlot }): ReactNode {
  const today = useSchoolToday(slot.school_id);
  return useSlotVersions(slot)
    .filter(({ valid_until }) => (valid_until ?? today) >= getEarliestTeacherRollDate(today))
    .map((version) => <SubstitutionRows key={version.id} slot={version} />);
}
