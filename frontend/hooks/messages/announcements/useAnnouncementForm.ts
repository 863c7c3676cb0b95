import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateMutation } from '@/hooks/useCreateMutation';
import { type Form, useForm } from '@/hooks/useForm';
import { useMembership } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';
import {
  type AnnouncementCreate,
  type AnnouncementResult,
  type Audience,
  createAnnouncement,
} from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';
import { array, messageBodySchema, object } from '@/utils/domain/validation';

export interface AnnouncementValues {
  audience: Audience;
  /** Null for the whole school. */
  class_ids: string[] | null;
  body: string;
  is_app_only: boolean;
}

interface AnnouncementForm {
  /** Its submission is a dry run, which sets preview. */
  form: Form<AnnouncementValues>;
  preview: AnnouncementResult | undefined;
  closePreview: () => void;
  isSending: boolean;
  sendAnnouncement: () => void;
}

export function useAnnouncementForm(initialValues?: Partial<AnnouncementValues>): AnnouncementForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { school_id } = useMembership();
  const { can } = usePermissions();
  const [preview, setPreview] = useState<AnnouncementResult>();

  const form = useForm<AnnouncementValues>({
    initialValues: {
      audience: 'parents',
      class_ids: null,
      body: '',
      is_app_only: false,
      ...initialValues,
    },
    validationSchema: object({
      body: messageBodySchema,
      class_ids: can('announceToSchool')
        ? array().nullable()
        : array().required(t('announcements.classesRequired')),
    }),
    async onSubmit(values) {
      const { data } = await createAnnouncement({ body: { ...values, school_id, dry_run: true } });
      setPreview(data);
    },
  });
  const mutation = useCreateMutation<AnnouncementResult, AnnouncementCreate>(['messages'], {
    create: createAnnouncement,
    onSuccess() {
      showToast(t('announcements.sent'));
      navigation.goBack();
    },
  });

  return {
    form,
    preview,
    closePreview: () => setPreview(undefined),
    isSending: mutation.isPending || mutation.isSuccess,
    sendAnnouncement: () => mutation.mutate({ ...form.values, school_id }),
  };
}
