import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, PhoneField, TextField } from '@/components/ui';
import { useCreateMember } from '@/hooks/members/useCreateMember';
import { useForm } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import type { LinkedPupil, Member } from '@/services/api/generated';
import { formatPhone } from '@/utils/domain/phones';
import { buildOptionalPhoneSchema, nameSchema, object } from '@/utils/domain/validation';
import { formatLinkedPupils } from '@/utils/formatting/members';

interface ParentFormSheetProps {
  pupil: LinkedPupil;
  /** `sms` requires a phone. */
  purpose: 'invite' | 'sms';
  initialPhone?: string | null;
  onCreated: (parent: Member) => void;
  onClose: () => void;
}

export function ParentFormSheet({
  pupil,
  purpose,
  initialPhone,
  onCreated,
  onClose,
}: ParentFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const school = useSchool();
  const createMember = useCreateMember();
  const isInvite = purpose === 'invite';
  const phoneSchema = buildOptionalPhoneSchema(school.country);
  const form = useForm({
    initialValues: {
      display_name: '',
      phone: initialPhone ? formatPhone(initialPhone) : '',
    },
    validationSchema: object({
      display_name: nameSchema.notRequired(),
      phone: isInvite ? phoneSchema : phoneSchema.required(),
    }),
    async onSubmit({ display_name, phone }) {
      const parent = await createMember.mutateAsync({
        school_id: school.id,
        role: 'parent',
        display_name: display_name.trim() || null,
        phone,
        pupil_ids: [pupil.id],
        is_sms_contact: !isInvite,
      });
      onCreated(parent);
    },
  });

  return (
    <FormSheet
      title={t('members.parents.formTitle')}
      subtitle={formatLinkedPupils([pupil])}
      form={form}
      submitLabel={t(isInvite ? 'common.continue' : 'common.save')}
      onClose={onClose}
    >
      <TextField
        label={t('members.name')}
        isOptional
        autoCapitalize="words"
        {...form.bindField('display_name')}
      />
      <PhoneField
        label={t('members.phone')}
        hint={t('members.parents.phoneHint')}
        isOptional={isInvite}
        country={school.country}
        onSubmit={form.submit}
        {...form.bindField('phone')}
      />
    </FormSheet>
  );
}
