import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, IconCircle, ListRow } from '@/components/ui';
import { useSlotVersions } from '@/hooks/timetable/useSlots';
import { useConfirmedMutation } from '@/hooks/useConfirmedMutation';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  deleteSubstitution,
  type Substitution,
  type TimetableSlot,
} from '@/services/api/generated';
import { getSubstitutionListOptions } from '@/services/queries/timetable';
import { getEarliestTeacherRollDate } from '@/utils/domain/rolls';
import { formatDate } from '@/utils/formatting/dates';

function SubstitutionRows({ slot }: { slot: TimetableSlot }): ReactNode {
  const { t } = useTranslation();
  const substitutions = useScreenQuery(getSubstitutionListOptions(slot));
  const deletion = useConfirmedMutation(['timetable'], {
    mutationFn: ({ id }: Substitution) => deleteSubstitution({ path: { substitution_id: id } }),
    getConfirmation: ({ teacher_name: name }) => ({
      title: t('timetable.substitute.removeTitle'),
      message: t('timetable.substitute.removeMessage', { name: name ?? t('common.formerMember') }),
      confirmLabel: t('timetable.substitute.removeConfirm'),
      isDestructive: true,
    }),
    successMessage: t('timetable.substitute.removed'),
  });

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
            onPress={() => deletion.confirmAndMutate(substitution)}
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
