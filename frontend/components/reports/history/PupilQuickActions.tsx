import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import type { Pupil } from '@/services/api/generated';
import { sharePupilLink } from '@/services/sharePupilLink';

interface PupilQuickActionsProps {
  pupil: Pupil;
  /** False for a parent. */
  canExcuse: boolean;
}

export function PupilQuickActions({ pupil, canExcuse }: PupilQuickActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonProps = { isCompact: true, variant: 'secondary', className: 'grow' } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...buttonProps}
        icon="document-text"
        label={t(`excuses.form.${canExcuse ? 'admin' : 'parent'}.open`)}
        onPress={() => navigation.navigate('ExcuseForm', { pupilId: pupil.id })}
      />
      {canExcuse && (
        <Button
          {...buttonProps}
          icon="share-social"
          label={t('history.shareLink')}
          onPress={() => sharePupilLink(pupil.id)}
        />
      )}
      {!canExcuse && !pupil.withdrawn && (
        <Button
          {...buttonProps}
          icon="calendar"
          label={t('classes.detail.timetable')}
          onPress={() => navigation.navigate('ClassTimetable', { classId: pupil.class_id })}
        />
      )}
    </View>
  );
}
