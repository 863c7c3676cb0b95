import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, PhoneField, TextField } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useForm } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import { type Member, updateMemberMutation } from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';
import { formatPhone } from '@/utils/domain/phones';
import { buildOptionalPhoneSchema, nameSchema, object } from '@/utils/domain/validation';

interface ProfileSheetProps {
  title: string;
  member: Pick<Member, 'id' | 'display_name' | 'phone'>;
  onClose: () => void;
}

export function ProfileSheet({ title, member, onClose }: ProfileSheetProps): ReactElement {
  const { t } = useTranslation();
  const { country } = useSchool();
  const updateMember = useApiMutation(['members'], updateMemberMutation());
  const isUnnamed = member.display_name === null;
  const form = useForm({
    initialValues: {
      display_name: member.display_name ?? '',
      phone: member.phone ? formatPhone(member.phone) : '',
    },
    validationSchema: object({
      display_name: isUnnamed ? nameSchema.notRequired() : nameSchema,
      phone: buildOptionalPhoneSchema(country),
    }),
    async onSubmit({ display_name, phone }, pickChanges) {
      const body = pickChanges({ display_name: display_name.trim() || undefined, phone });
      await updateMember.mutateAsync({ path: { member_id: member.id }, body });
      showToast(t('members.saved'));
      onClose();
    },
  });

  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <TextField
        label={t('members.name')}
        isOptional={isUnnamed}
        autoCapitalize="words"
        {...form.bindField('display_name')}
      />
      <PhoneField
        label={t('members.phone')}
        isOptional
        country={country}
        onSubmit={form.submit}
        {...form.bindField('phone')}
      />
    </FormSheet>
  );
}
