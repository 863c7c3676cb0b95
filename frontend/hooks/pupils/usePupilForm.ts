import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { type Form, useForm } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import {
  createPupilMutation,
  type Gender,
  type Pupil,
  updatePupilMutation,
} from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';
import { formatPhone } from '@/utils/domain/phones';
import { buildOptionalPhoneSchema, nameSchema, object, string } from '@/utils/domain/validation';
import { formatFullName } from '@/utils/formatting/names';

export interface PupilValues {
  first_name: string;
  last_name: string;
  gender: Gender | undefined;
  birth_date: string;
  class_id: string;
  parent_phone: string;
}

interface PupilFormOptions {
  classId: string;
  /** Undefined creates a pupil. */
  pupil?: Pupil;
  onSaved: (pupil: Pupil) => void;
}

export function usePupilForm({ classId, pupil, onSaved }: PupilFormOptions): Form<PupilValues> {
  const { t } = useTranslation();
  const createPupil = useApiMutation(['pupils'], createPupilMutation());
  const updatePupil = useApiMutation(['pupils'], updatePupilMutation());
  const validationSchema = object({
    first_name: nameSchema,
    last_name: nameSchema,
    gender: string<Gender>().required(),
    birth_date: string().required(),
    class_id: string().required(),
    parent_phone: buildOptionalPhoneSchema(useSchool().country),
  });

  return useForm<PupilValues>({
    initialValues: {
      first_name: pupil?.first_name ?? '',
      last_name: pupil?.last_name ?? '',
      gender: pupil?.gender,
      birth_date: pupil?.birth_date ?? '',
      class_id: classId,
      parent_phone: formatPhone(pupil?.parent_phone ?? ''),
    },
    validationSchema,
    async onSubmit(values) {
      const body = validationSchema.validateSync(values);
      const savedPupil = await (pupil
        ? updatePupil.mutateAsync({ path: { pupil_id: pupil.id }, body })
        : createPupil.mutateAsync({ body }));
      showToast(t('pupils.form.saved', { name: formatFullName(savedPupil) }));
      onSaved(savedPupil);
    },
  });
}
