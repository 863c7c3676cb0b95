import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormScreen, IconButton, Notice, TextField } from '@/components/ui';
import { useGroupForm } from '@/hooks/timetable/groups/useGroupForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import {
  type ClassRoster,
  deletePupilGroupMutation,
  type PupilGroup,
} from '@/services/api/generated';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';
import { listGroupCandidates } from '@/utils/domain/groups';

import { GroupPupilRow, GroupPupilsHeader } from './GroupPupilFields';

function DeleteGroupButton({
  group,
  onDeleted,
}: {
  group: PupilGroup;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useApiMutation(['timetable'], {
    ...deletePupilGroupMutation(),
    onSuccess() {
      showToast(t('groups.deletion.done'));
      onDeleted();
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('groups.deletion.title', { name: group.name }),
      message: t('groups.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ path: { group_id: group.id } });
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('groups.deletion.label')}
      isDisabled={isPending}
      onPress={confirmDeletion}
    />
  );
}

interface GroupFormProps {
  title: string;
  subtitle?: string;
  roster: ClassRoster;
  group?: PupilGroup;
}

export function GroupForm({ roster, group, ...header }: GroupFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useGroupForm({ classId: roster.class_id, group, onSaved: navigation.goBack });
  const candidates = listGroupCandidates(roster, group?.id, useSchoolToday());
  const { value: pupilIds, onChange, error } = form.bindField('pupil_ids');
  const selection = { pupilIds, onChange };

  return (
    <FormScreen
      {...header}
      form={form}
      action={
        group && !form.isDirty && <DeleteGroupButton group={group} onDeleted={navigation.goBack} />
      }
    >
      <TextField
        label={t('groups.name')}
        placeholder={t('groups.namePlaceholder')}
        {...form.bindField('name')}
      />
      <Notice
        icon="information-circle"
        tone={error ? 'danger' : undefined}
        message={error ?? t(group?.pupil_ids.length ? 'groups.editHint' : 'groups.emptyHint')}
      />
      <View>
        <GroupPupilsHeader candidates={candidates} {...selection} />
        {candidates.map((candidate) => (
          <GroupPupilRow key={candidate.pupil_id} candidate={candidate} {...selection} />
        ))}
      </View>
    </FormScreen>
  );
}
