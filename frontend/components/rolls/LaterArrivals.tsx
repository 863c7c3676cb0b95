import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, ListRow, SectionHeader, Text } from '@/components/ui';
import { updatePupilMutation } from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';
import { formatDate } from '@/utils/formatDates';
import { formatFullName, formatRegisterName } from '@/utils/names';
import type { LaterArrival } from '@/utils/rollPupils';

interface LaterArrivalsProps {
  arrivals: LaterArrival[];
  date: string;
  canCorrect: boolean;
}

function AddToRollButton({ arrival, date }: { arrival: LaterArrival; date: string }): ReactElement {
  const { t } = useTranslation();
  const name = formatFullName(arrival);
  const { mutate, isPending } = useMutation({
    ...updatePupilMutation(),
    onSuccess: () => showToast(t('rolls.addedToRoll', { name, date: formatDate(date, 'full') })),
  });
  return (
    <Button
      isCompact
      variant="secondary"
      label={t('common.add')}
      accessibilityLabel={t('rolls.addToRoll', { name })}
      isBusy={isPending}
      onPress={() =>
        mutate({ path: { pupil_id: arrival.pupil_id }, body: { enrollment_start_date: date } })
      }
    />
  );
}

/** The pupils who joined after date. A correction moves a pupil's enrollment back to it. */
export function LaterArrivals({
  arrivals,
  date,
  canCorrect,
}: LaterArrivalsProps): ReactElement | null {
  const { t } = useTranslation();
  if (arrivals.length === 0) return null;
  return (
    <View className="pt-4">
      <SectionHeader title={t('rolls.laterArrivals')} />
      {canCorrect && <Text variant="secondary">{t('rolls.laterArrivalsHint')}</Text>}
      {arrivals.map((arrival) => (
        <ListRow
          key={arrival.pupil_id}
          title={formatRegisterName(arrival)}
          subtitle={t('rolls.joinedOn', { date: formatDate(arrival.start_date, 'dayMonth') })}
          leading={<Avatar name={formatRegisterName(arrival)} />}
          trailing={canCorrect && <AddToRollButton arrival={arrival} date={date} />}
        />
      ))}
    </View>
  );
}
