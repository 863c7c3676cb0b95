import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, Notice } from '@/components/ui';
import { useExcuseForm } from '@/hooks/excuses/useExcuseForm';
import type { ExcuseProposal } from '@/hooks/excuses/useExcuseProposal';
import { usePermissions } from '@/hooks/usePermissions';
import type { Pupil } from '@/services/api/generated';
import { formatFullName } from '@/utils/formatting/names';
import { joinDetails } from '@/utils/formatting/text';

import { ExcuseNoteField } from './ExcuseNoteField';
import { ExcuseScopeFields } from './ExcuseScopeFields';
import { UnexplainedRangeField } from './UnexplainedRangeField';

interface ExcuseFormProps {
  title: string;
  pupil: Pupil;
  proposal: ExcuseProposal;
  slotId?: string;
}

export function ExcuseForm({ title, pupil, proposal, slotId }: ExcuseFormProps): ReactElement {
  const { t } = useTranslation();
  const canExcuse = usePermissions().can('excuseAbsence');
  const form = useExcuseForm({ pupilId: pupil.id, slotId, dates: proposal.dates });
  return (
    <FormScreen
      title={title}
      subtitle={joinDetails(formatFullName(pupil), pupil.class_name)}
      form={form}
      submitLabel={t(`excuses.form.${canExcuse ? 'admin' : 'parent'}.submit`)}
    >
      {proposal.unexplainedRanges.length > 0 && (
        <UnexplainedRangeField ranges={proposal.unexplainedRanges} form={form} />
      )}
      <ExcuseScopeFields pupil={pupil} form={form} />
      <ExcuseNoteField classId={pupil.class_id} {...form.bindField('note')} />
      {!canExcuse && <Notice icon="information-circle" message={t('excuses.form.parentNotice')} />}
    </FormScreen>
  );
}
