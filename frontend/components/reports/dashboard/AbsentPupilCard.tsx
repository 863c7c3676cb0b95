import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, ListRow } from '@/components/ui';
import type { AbsentPupil } from '@/services/api/generated';
import { formatFullName } from '@/utils/formatting/names';
import { joinDetails } from '@/utils/formatting/text';

const BUTTON_PROPS = { isCompact: true, variant: 'secondary', className: 'flex-1' } as const;

interface AbsentPupilCardProps {
  pupil: AbsentPupil;
  date: string;
  onCall: () => void;
}

export function AbsentPupilCard({ pupil, date, onCall }: AbsentPupilCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pupil_id: pupilId, absent_count: count, record_count: total, explanation } = pupil;
  const name = formatFullName(pupil);
  const hasPhone = pupil.parent_contacts.length > 0;
  const missedLessons =
    count < total
      ? t('dashboard.absences.missedLessons', { count, total })
      : t('analysis.absences.missedCount', { count });
  const openPupil = (): void => navigation.navigate('PupilDetail', { pupilId });

  return (
    <View className="rounded-row border border-outline bg-card px-3.5 pb-3.5">
      <ListRow
        title={name}
        subtitle={joinDetails(pupil.class_name, missedLessons)}
        leading={<Avatar name={name} />}
        onPress={openPupil}
      />
      <View className="flex-row gap-2">
        <Button
          {...BUTTON_PROPS}
          icon={hasPhone ? 'call' : undefined}
          label={t(hasPhone ? 'dashboard.absences.call' : 'dashboard.absences.noPhone')}
          accessibilityLabel={hasPhone ? t('dashboard.absences.callLabel', { name }) : undefined}
          isDisabled={!hasPhone}
          onPress={onCall}
        />
        {explanation === 'unexplained' && (
          <Button
            {...BUTTON_PROPS}
            icon="document-text"
            label={t('dashboard.absences.excuse')}
            accessibilityLabel={t('dashboard.absences.excuseLabel', { name })}
            onPress={() => navigation.navigate('ExcuseForm', { pupilId, date })}
          />
        )}
        {explanation === 'note_pending' && (
          <Button
            {...BUTTON_PROPS}
            icon="mail-unread"
            label={t('dashboard.absences.readNote')}
            accessibilityLabel={t('dashboard.absences.readNoteLabel', { name })}
            onPress={openPupil}
          />
        )}
      </View>
    </View>
  );
}
