import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useCreateMutation } from '@/hooks/useCreateMutation';
import { type Form, useForm } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import {
  type ClassGroup,
  type ClassGroupCreate,
  createClass,
  updateClass,
  updateClassMutation,
} from '@/services/api/generated';
import { getClassListOptions } from '@/services/queries/pupils';
import { showToast } from '@/stores/toastStore';
import { nameSchema, object } from '@/utils/domain/validation';

export type ClassValues = Pick<ClassGroup, 'name' | 'level' | 'year'>;

export interface ClassFormOptions {
  /** Undefined creates a class. */
  classId?: string;
  initialValues: ClassValues;
  onSaved: (classGroup: ClassGroup) => void;
}

export interface ClassFormState {
  form: Form<ClassValues>;
  knownLevels: string[];
}

export function useClassForm({
  classId,
  initialValues,
  onSaved,
}: ClassFormOptions): ClassFormState {
  const { t } = useTranslation();
  const school = useSchool();
  const { data: classes = [] } = useQuery(getClassListOptions(school.id));
  const createMutation = useCreateMutation<ClassGroup, ClassGroupCreate>(['classes'], {
    create: createClass,
    update: ({ id }, body) => updateClass({ path: { class_id: id }, body }),
  });
  const updateMutation = useApiMutation(['classes'], updateClassMutation());

  const form = useForm({
    initialValues,
    validationSchema: object({ name: nameSchema, level: nameSchema }),
    async onSubmit({ name, level, year }, pickChanges) {
      const body = { name, level, year };
      const classGroup = await (classId
        ? updateMutation.mutateAsync({ path: { class_id: classId }, body: pickChanges(body) })
        : createMutation.mutateAsync({ ...body, school_id: school.id }));
      showToast(t('classes.form.saved', { name: classGroup.name }));
      onSaved(classGroup);
    },
  });
  return { form, knownLevels: [...new Set(classes.map(({ level }) => level))] };
}
