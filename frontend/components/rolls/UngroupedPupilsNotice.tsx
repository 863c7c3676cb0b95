import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice, TextLink } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';
import type { RosterPupil } from '@/services/api/generated';
import type { Lesson } from '@/utils/domain/rolls';
import { formatFullName } from '@/utils/formatting/names';
import { formatShortList } from '@/utils/formatting/text';

interface UngroupedPupilsNoticeProps {
  slot: Lesson['slot'];
  pupils: RosterPupil[];
}

export function UngroupedPupilsNotice({
  slot,
  pupils,
}: UngroupedPupilsNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = usePermissions();
  const { class_id: classId, group_id: groupId } = slot;
  if (!groupId || pupils.length === 0) return null;

  const names = formatShortList(pupils.map(formatFullName));
  return (
    <View className="mt-3">
      <Notice
        icon="people"
        title={t('groups.ungrouped.title', { count: pupils.length })}
        message={can('editTimetable') ? names : t('groups.ungrouped.askOffice', { names })}
      />
      {can('editTimetable') && (
        <TextLink
          label={t('groups.picker.edit')}
          onPress={() => navigation.navigate('GroupForm', { classId, groupId })}
        />
      )}
    </View>
  );
}
