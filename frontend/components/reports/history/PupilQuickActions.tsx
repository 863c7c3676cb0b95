import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import type { Pupil } from '@/services/api/generated';
import { sharePupilLink } from '@/services/sharePupilLink';
import type { ExcuseAuthorRole } from '@/utils/domain/excuses';

interface PupilQuickActionsProps {
  pupil: Pupil;
  authorRole: ExcuseAuthorRole;
}

export function PupilQuickActions({ pupil, authorRole }: PupilQuickActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonProps = { isCompact: true, variant: 'secondary', className: 'grow' } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...buttonProps}
        icon="document-text"
        label={t(`excuses.form.${authorRole}.open`)}
        onPress={() => navigation.navigate('ExcuseForm', { pupilId: pupil.id })}
      />
      {authorRole === 'admin' && (
        <Button
          {...buttonProps}
          icon="share-social"
          label={t('history.shareLink')}
          onPress={() => sharePupilLink(pupil.id)}
        />
      )}
      {authorRole === 'parent' && !pupil.withdrawn && (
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
