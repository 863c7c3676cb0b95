import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { deletePupilMutation } from '@/services/api/generated';
import { formatFullName } from '@/utils/formatting/names';

import { type PupilSheetProps, WithdrawalSheet } from './EnrollmentSheets';

export function DeletePupilSheet({
  pupil,
  onClose,
  onDeleted,
}: PupilSheetProps & { onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const deletePupil = useApiMutation(['pupils'], {
    ...deletePupilMutation(),
    successMessage: t('pupils.deletion.done'),
  });

  if (isWithdrawing) return <WithdrawalSheet pupil={pupil} onClose={onClose} />;
  return (
    <Sheet
      title={t('pupils.deletion.title')}
      subtitle={formatFullName(pupil)}
      footer={
        <>
          {!pupil.withdrawn && (
            <Button
              label={t('pupils.deletion.withdrawInstead')}
              isDisabled={deletePupil.isPending}
              onPress={() => setIsWithdrawing(true)}
            />
          )}
          <Button
            label={t('pupils.deletion.confirm')}
            variant="danger"
            isBusy={deletePupil.isPending}
            onPress={() =>
              deletePupil.mutate({ path: { pupil_id: pupil.id } }, { onSuccess: onDeleted })
            }
          />
        </>
      }
      onClose={onClose}
    >
      <Notice icon="warning" tone="danger" message={t('pupils.deletion.message')} />
      {!pupil.withdrawn && (
        <Text color="muted" className="text-center">
          {t('pupils.deletion.withdrawalHint')}
        </Text>
      )}
    </Sheet>
  );
}
