import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, Notice } from '@/components/ui';
import { useExcuseForm } from '@/hooks/excuses/useExcuseForm';
import type { ExcuseProposal } from '@/hooks/excuses/useExcuseProposal';
import type { Pupil } from '@/services/api/generated';
import type { ExcuseAuthorRole } from '@/utils/domain/excuses';
import { formatFullName } from '@/utils/formatting/names';
import { joinDetails } from '@/utils/formatting/text';

import { ExcuseNoteField } from './ExcuseNoteField';
import { ExcuseScopeFields } from './ExcuseScopeFields';
import { UnexplainedRangeField } from './UnexplainedRangeField';

interface ExcuseFormProps {
  pupil: Pupil;
  proposal: ExcuseProposal;
  slotId?: string;
  authorRole: ExcuseAuthorRole;
  onSaved: () => void;
}

export function ExcuseForm({ pupil, proposal, ...options }: ExcuseFormProps): ReactElement {
  const { t } = useTranslation();
  const { authorRole } = options;
  const form = useExcuseForm({ ...options, pupilId: pupil.id, dates: proposal.dates });
  return (
    <FormScreen
      title={t(`excuses.form.${authorRole}.title`)}
      subtitle={joinDetails(formatFullName(pupil), pupil.class_name)}
      form={form}
      submitLabel={t(`excuses.form.${authorRole}.submit`)}
    >
      {proposal.unexplainedRanges.length > 0 && (
        <UnexplainedRangeField ranges={proposal.unexplainedRanges} form={form} />
      )}
      <ExcuseScopeFields pupil={pupil} form={form} />
      <ExcuseNoteField
        authorRole={authorRole}
        classId={pupil.class_id}
        {...form.bindField('note')}
      />
      {authorRole === 'parent' && (
        <Notice icon="information-circle" message={t('excuses.form.parentNotice')} />
      )}
    </FormScreen>
  );
}
