import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TeacherField } from '@/components/timetable/TeacherField';
import { Avatar, IconButton, ListRow, Notice, Sheet } from '@/components/ui';
import { useSupervisorAssignment } from '@/hooks/pupils/supervisors/useSupervisorAssignment';
import type { ClassSummary } from '@/services/api/generated';

interface SupervisorsSheetProps {
  classGroup: ClassSummary;
  onClose: () => void;
}

export function SupervisorsSheet({ classGroup, onClose }: SupervisorsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { supervisors } = classGroup;
  const { mutate, isPending, variables } = useSupervisorAssignment(classGroup.id);

  /** Most classes have one supervisor, so the first closes the sheet. */
  function addSupervisor(memberId: string): void {
    const onSuccess = supervisors.length === 0 ? onClose : undefined;
    mutate({ memberId, isAssigned: true }, { onSuccess });
  }

  return (
    <Sheet title={t('supervisors.title')} subtitle={classGroup.name} onClose={onClose}>
      <Notice icon="shield-checkmark" message={t('supervisors.explanation')} />
      <View>
        {supervisors.map(({ member_id, display_name }, index) => {
          const name = display_name ?? t('common.formerMember');
          return (
            <ListRow
              key={member_id}
              title={name}
              subtitle={index === 0 ? t('supervisors.first') : undefined}
              leading={<Avatar name={name} />}
              trailing={
                <IconButton
                  isPlain
                  icon="remove-circle-outline"
                  label={t('supervisors.remove', { name })}
                  isDisabled={isPending}
                  onPress={() => mutate({ memberId: member_id, isAssigned: false })}
                />
              }
            />
          );
        })}
      </View>
      <TeacherField
        label={t('supervisors.add')}
        excludedIds={supervisors.map(({ member_id }) => member_id)}
        value={isPending ? variables.memberId : ''}
        onChange={addSupervisor}
      />
    </Sheet>
  );
}
