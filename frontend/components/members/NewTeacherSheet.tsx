import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, TextField } from '@/components/ui';
import { useCreateMember } from '@/hooks/members/useCreateMember';
import { useForm } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import type { Member } from '@/services/api/generated';
import { nameSchema, object } from '@/utils/domain/validation';

interface NewTeacherSheetProps {
  purpose: 'invite' | 'timetable';
  onCreated: (member: Member) => void;
  onClose: () => void;
}

/** Creates a teacher who has no account yet. */
export function NewTeacherSheet({
  purpose,
  onCreated,
  onClose,
}: NewTeacherSheetProps): ReactElement {
  const { t } = useTranslation();
  const school = useSchool();
  const createMember = useCreateMember();
  const form = useForm({
    initialValues: { display_name: '' },
    validationSchema: object({ display_name: nameSchema }),
    async onSubmit(values) {
      const member = await createMember.mutateAsync({
        ...values,
        school_id: school.id,
        role: 'teacher',
      });
      onClose();
      onCreated(member);
    },
  });

  return (
    <FormSheet
      title={t('timetable.newTeacher.title')}
      subtitle={t(`timetable.newTeacher.subtitles.${purpose}`)}
      form={form}
      submitLabel={t(purpose === 'invite' ? 'common.continue' : 'common.add')}
      onClose={onClose}
    >
      <TextField
        label={t('timetable.newTeacher.name')}
        autoCapitalize="words"
        onSubmit={form.submit}
        {...form.bindField('display_name')}
      />
    </FormSheet>
  );
}
