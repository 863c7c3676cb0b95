import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormScreen, IconButton, Notice, TextField } from '@/components/ui';
import { useGroupForm } from '@/hooks/timetable/groups/useGroupForm';
import { useConfirmedMutation } from '@/hooks/useConfirmedMutation';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { type ClassRoster, deletePupilGroup, type PupilGroup } from '@/services/api/generated';
import { buildDeletionConfirmation } from '@/stores/confirmationStore';
import { listGroupCandidates } from '@/utils/domain/groups';

import { GroupPupilRow, GroupPupilsHeader } from './GroupPupilFields';

function DeleteGroupButton({ group: { id, name } }: { group: PupilGroup }): ReactElement {
  const { t } = useTranslation();
  const deletion = useConfirmedMutation(['timetable'], {
    getConfirmation: () =>
      buildDeletionConfirmation(t('groups.deletion.title', { name }), t('groups.deletion.message')),
    mutationFn: () => deletePupilGroup({ path: { group_id: id } }),
    successMessage: t('groups.deletion.done'),
    onSuccess: useNavigation().goBack,
  });

  return (
    <IconButton
      icon="trash-outline"
      label={t('groups.deletion.label')}
      isDisabled={deletion.isPending}
      onPress={deletion.confirmAndMutate}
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
      action={group && !form.isDirty && <DeleteGroupButton group={group} />}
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
