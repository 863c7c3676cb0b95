import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, ListRow, SectionHeader, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { updatePupil } from '@/services/api/generated';
import { confirmRecordDeletion } from '@/services/conflictingRecords';
import { startTapGuard } from '@/stores/tapGuardStore';
import { showToast } from '@/stores/toastStore';
import type { LaterEnrollment } from '@/utils/domain/rollPupils';
import { formatDate } from '@/utils/formatting/dates';
import { formatFullName, formatRegisterName } from '@/utils/formatting/names';

interface LaterEnrollmentsProps {
  enrollments: LaterEnrollment[];
  classId: string;
  date: string;
  canCorrect: boolean;
}

function AddToRollButton({
  enrollment,
  classId,
  date,
}: {
  enrollment: LaterEnrollment;
  classId: string;
  date: string;
}): ReactElement {
  const { t } = useTranslation();
  const name = formatFullName(enrollment);
  const { mutate, isPending, isSuccess } = useApiMutation(['pupils'], {
    async mutationFn() {
      const { pupil_id, first_name } = enrollment;
      const deletion = await confirmRecordDeletion(
        { id: pupil_id, first_name },
        { class_id: classId, date },
      );
      if (!deletion) return;
      await updatePupil({ path: { pupil_id }, body: { enrollment_start_date: date, ...deletion } });
      showToast(t('rolls.addedToRoll', { name, date: formatDate(date, 'full') }));
    },
  });
  // The row leaves when the roster is downloaded again, and the next pupil's takes its position.
  useLayoutEffect(() => (isSuccess ? startTapGuard : undefined), [isSuccess]);
  return (
    <Button
      isCompact
      variant="secondary"
      label={t('common.add')}
      accessibilityLabel={t('rolls.addToRoll', { name })}
      isBusy={isPending}
      onPress={() => mutate()}
    />
  );
}

/** The pupils who joined after date. A correction moves a pupil's enrollment back to it. */
export function LaterEnrollments({
  enrollments,
  classId,
  date,
  canCorrect,
}: LaterEnrollmentsProps): ReactElement | null {
  const { t } = useTranslation();
  if (enrollments.length === 0) return null;
  return (
    <View className="pt-4">
      <SectionHeader title={t('rolls.laterEnrollments')} />
      {canCorrect && <Text variant="secondary">{t('rolls.laterEnrollmentsHint')}</Text>}
      {enrollments.map((enrollment) => (
        <ListRow
          key={enrollment.pupil_id}
          title={formatRegisterName(enrollment)}
          subtitle={t('rolls.joinedOn', { date: formatDate(enrollment.start_date, 'dayMonth') })}
          leading={<Avatar name={formatRegisterName(enrollment)} />}
          trailing={
            canCorrect && <AddToRollButton enrollment={enrollment} classId={classId} date={date} />
          }
        />
      ))}
    </View>
  );
}
