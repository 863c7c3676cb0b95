import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField, FormSheet, SegmentedField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { LANGUAGE_NAMES } from '@/i18n';
import { addDays } from '@/utils/domain/dates';
import type { Invitation } from '@/utils/domain/messages';
import { object, string } from '@/utils/domain/validation';

const DEFAULT_TIME = '10:00';
const LANGUAGES = ['en', 'fr'] as const;

interface InvitationSheetProps {
  pupilName: string;
  initialLanguage: Invitation['language'];
  submitLabel: string;
  onSubmit: (invitation: Invitation) => void;
  onClose: () => void;
}

export function InvitationSheet({
  pupilName,
  initialLanguage,
  onSubmit,
  ...sheetProps
}: InvitationSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const form = useForm<Invitation>({
    initialValues: { date: '', time: DEFAULT_TIME, language: initialLanguage },
    validationSchema: object({ date: string().required() }),
    onSubmit: async (invitation) => onSubmit(invitation),
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t('messages.invitation.label')}
      subtitle={pupilName}
      form={form}
    >
      <DateTimeField
        mode="date"
        label={t('messages.invitation.date')}
        defaultValue={addDays(today, 1)}
        minimumDate={today}
        {...form.bindField('date')}
      />
      <DateTimeField
        mode="time"
        label={t('messages.invitation.time')}
        defaultValue={DEFAULT_TIME}
        {...form.bindField('time')}
      />
      <SegmentedField
        label={t('messages.invitation.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        {...form.bindField('language')}
      />
    </FormSheet>
  );
}
