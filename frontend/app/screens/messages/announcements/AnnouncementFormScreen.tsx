import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { AnnouncementReviewSheet } from '@/components/messages/announcements/AnnouncementReviewSheet';
import { ClassesField } from '@/components/pupils/classes/ClassesField';
import { FormScreen, Notice, SegmentedField, SwitchRow, TextField } from '@/components/ui';
import { useAnnouncementForm } from '@/hooks/messages/announcements/useAnnouncementForm';
import { usePermissions } from '@/hooks/usePermissions';
import limits from '@/services/api/generated/limits.json';

const AUDIENCES = ['parents', 'staff'] as const;

export function AnnouncementFormScreen({ route }: ScreenProps<'AnnouncementForm'>): ReactElement {
  const { t } = useTranslation();
  const hasSchoolScope = usePermissions().can('announceToSchool');
  const { form, preview, closePreview, isSending, sendAnnouncement } = useAnnouncementForm(
    route.params,
  );
  const { audience, body, is_app_only } = form.values;

  return (
    <FormScreen
      title={t('announcements.new')}
      form={form}
      submitLabel={t('common.continue')}
      confirmsDiscard={!isSending}
    >
      {hasSchoolScope && (
        <SegmentedField
          label={t('announcements.audienceLabel')}
          options={AUDIENCES.map((value) => ({
            value,
            label: t(`announcements.audience.${value}`),
          }))}
          {...form.bindField('audience')}
        />
      )}
      <ClassesField
        label={t('announcements.classes')}
        isLimitedToOwnClasses={!hasSchoolScope}
        {...form.bindField('class_ids')}
      />
      <TextField
        multiline
        label={t('announcements.body')}
        hint={`${body.length}/${limits.max_message_length}`}
        autoCapitalize="sentences"
        {...form.bindField('body')}
      />
      {hasSchoolScope && audience === 'parents' && (
        <SwitchRow
          title={t('announcements.sendsSms')}
          subtitle={t('announcements.sendsSmsHint')}
          value={!is_app_only}
          onChange={(sendsSms) => form.setValues({ is_app_only: !sendsSms })}
        />
      )}
      {!hasSchoolScope && (
        <Notice icon="information-circle" message={t('announcements.appOnlyNotice')} />
      )}
      {preview && (
        <AnnouncementReviewSheet
          preview={preview}
          isSending={isSending}
          onSend={sendAnnouncement}
          onClose={closePreview}
        />
      )}
    </FormScreen>
  );
}
