import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { boolean } from 'yup';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useCreateMutation } from '@/hooks/useCreateMutation';
import { type Form, useForm } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { i18n } from '@/i18n';
import {
  createPupil,
  type Gender,
  listPupils,
  listPupilSiblings,
  type Pupil,
  type PupilCreate,
  updatePupil,
  updatePupilMutation,
} from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';
import { confirmRecordDeletion } from '@/services/conflictingRecords';
import { requestChoice, requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';
import { formatPhone, normalizePhone } from '@/utils/domain/phones';
import { buildOptionalPhoneSchema, nameSchema, object, string } from '@/utils/domain/validation';
import { formatLinkedPupils } from '@/utils/formatting/members';
import { formatFullName } from '@/utils/formatting/names';
import { joinDetails, preventLineBreaks } from '@/utils/formatting/text';

export interface PupilValues {
  first_name: string;
  last_name: string;
  gender: Gender | undefined;
  birth_date: string;
  is_birth_date_approximate: boolean;
  class_id: string;
  parent_phone: string;
  registration_number: string;
}

interface PupilFormOptions {
  classId: string;
  /** Undefined creates a pupil. */
  pupil?: Pupil;
  onSaved: (pupil: Pupil) => void;
}

/**
 * Asks whether the other pupils at the pupil's saved parent phone also take newPhone. Resolves to
 * null when the question is dismissed.
 */
async function confirmSiblingIds(
  pupil: Pupil,
  newPhone: string | undefined,
): Promise<string[] | null> {
  if (!pupil.parent_phone || pupil.parent_phone === newPhone) return [];
  const { items: siblings } = (await listPupilSiblings({ path: { pupil_id: pupil.id } })).data;
  if (siblings.length === 0) return [];

  const action = newPhone ? 'change' : 'remove';
  const includesSiblings = await requestChoice({
    title: i18n.t(`pupils.form.siblings.${action}Title`),
    message: i18n.t('pupils.form.siblings.message', {
      phone: preventLineBreaks(formatPhone(pupil.parent_phone)),
      names: formatLinkedPupils(siblings),
    }),
    confirmLabel: i18n.t(`pupils.form.siblings.${action}All`),
    cancelLabel: i18n.t('pupils.form.siblings.onlyPupil', { name: pupil.first_name }),
  });
  if (includesSiblings === undefined) return null;
  return includesSiblings ? siblings.map(({ id }) => id) : [];
}

/** Asks before adding a pupil whose name and birth date the school already has. */
async function confirmNewPupil(schoolId: string, values: PupilValues): Promise<boolean> {
  const search = formatFullName(values).slice(0, limits.max_short_text_length);
  const { data } = await listPupils({ query: { school_id: schoolId, filter: 'all', search } });
  const namesake = data.items.find(({ birth_date, is_birth_date_approximate }) =>
    is_birth_date_approximate || values.is_birth_date_approximate
      ? birth_date?.slice(0, 4) === values.birth_date.slice(0, 4)
      : birth_date === values.birth_date,
  );
  if (!namesake || (namesake.registration_number && values.registration_number)) return true;
  return requestConfirmation({
    title: i18n.t('pupils.form.duplicate.title'),
    message: i18n.t('pupils.form.duplicate.message', {
      name: formatFullName(namesake),
      className: namesake.class_name,
    }),
    confirmLabel: i18n.t('pupils.form.duplicate.confirm'),
  });
}

export function usePupilForm({ classId, pupil, onSaved }: PupilFormOptions): Form<PupilValues> {
  const { t } = useTranslation();
  const { id: schoolId, country } = useSchool();
  const today = useSchoolToday();
  const createMutation = useCreateMutation<Pupil, PupilCreate>(['pupils'], {
    create: createPupil,
    update: ({ id }, body) => updatePupil({ path: { pupil_id: id }, body }),
  });
  const updateMutation = useApiMutation(['pupils'], updatePupilMutation());
  const checkedIdentity = useRef('');
  const validationSchema = object({
    first_name: nameSchema,
    last_name: nameSchema,
    gender: string<Gender>().required(),
    birth_date: string().required(),
    is_birth_date_approximate: boolean().defined(),
    class_id: string().required(),
    parent_phone: buildOptionalPhoneSchema(country),
    registration_number: string().trim().max(limits.max_name_length),
  });

  return useForm<PupilValues>({
    initialValues: {
      first_name: pupil?.first_name ?? '',
      last_name: pupil?.last_name ?? '',
      gender: pupil?.gender,
      birth_date: pupil?.birth_date ?? '',
      is_birth_date_approximate: pupil?.is_birth_date_approximate ?? false,
      class_id: classId,
      parent_phone: formatPhone(pupil?.parent_phone ?? ''),
      registration_number: pupil?.registration_number ?? '',
    },
    validationSchema,
    async onSubmit(values, pickChanges) {
      const body = validationSchema.validateSync(values);
      // A retry after a lost response would otherwise find the pupil that it created.
      const identity = joinDetails(formatFullName(values), values.birth_date);
      const needsCheck = !pupil && checkedIdentity.current !== identity;
      if (needsCheck && !(await confirmNewPupil(schoolId, values))) return;
      checkedIdentity.current = identity;
      const changes = pickChanges(body);
      const deletion =
        pupil && changes.class_id && changes.class_id !== pupil.class_id
          ? await confirmRecordDeletion(pupil, { class_id: changes.class_id, date: today })
          : {};
      if (!deletion) return;
      const sibling_ids =
        pupil && 'parent_phone' in changes
          ? await confirmSiblingIds(pupil, normalizePhone(values.parent_phone, country))
          : undefined;
      if (sibling_ids === null) return;
      const savedPupil = await (pupil
        ? updateMutation.mutateAsync({
            path: { pupil_id: pupil.id },
            body: { ...changes, ...deletion, sibling_ids },
          })
        : createMutation.mutateAsync(body));
      showToast(t('pupils.form.saved', { name: formatFullName(savedPupil) }));
      onSaved(savedPupil);
    },
  });
}
