import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useCreateMutation } from '@/hooks/useCreateMutation';
import { type Form, useForm } from '@/hooks/useForm';
import {
  createPupilGroup,
  type PupilGroup,
  type PupilGroupCreate,
  updatePupilGroup,
  updatePupilGroupMutation,
} from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';
import { nameSchema, object } from '@/utils/domain/validation';

interface GroupValues {
  name: string;
  pupil_ids: string[];
}

interface GroupFormOptions {
  classId: string;
  /** The group to edit. */
  group?: PupilGroup;
  defaultName?: string;
  onSaved: (group: PupilGroup) => void;
}

export function useGroupForm({
  classId,
  group,
  defaultName = '',
  onSaved,
}: GroupFormOptions): Form<GroupValues> {
  const { t } = useTranslation();
  const createGroup = useCreateMutation<PupilGroup, PupilGroupCreate>(['timetable'], {
    create: createPupilGroup,
    update: ({ id }, body) => updatePupilGroup({ path: { group_id: id }, body }),
  });
  const updateGroup = useApiMutation(['timetable'], updatePupilGroupMutation());

  return useForm<GroupValues>({
    initialValues: { name: group?.name ?? defaultName, pupil_ids: group?.pupil_ids ?? [] },
    validationSchema: object({ name: nameSchema }),
    async onSubmit(values, pickChanges) {
      const savedGroup = await (group
        ? updateGroup.mutateAsync({ path: { group_id: group.id }, body: pickChanges(values) })
        : createGroup.mutateAsync({ ...values, class_id: classId }));
      showToast(t('groups.saved'));
      onSaved(savedGroup);
    },
  });
}
