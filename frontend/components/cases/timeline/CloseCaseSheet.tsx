import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckRow, FieldFrame, FormSheet, Notice } from '@/components/ui';
import { useUpdateCase } from '@/hooks/cases/useCaseMutations';
import { useForm } from '@/hooks/useForm';
import type { CaseOutcome, PupilTimeline } from '@/services/api/generated';
import { object, string } from '@/utils/domain/validation';
import { formatFullName } from '@/utils/formatting/names';

const OUTCOMES: CaseOutcome[] = ['returned', 'corrected', 'dropout', 'transfer', 'other'];
const validationSchema = object({ outcome: string().required() });

interface CloseCaseSheetProps {
  caseId: string;
  timeline: PupilTimeline;
  onClose: () => void;
}

export function CloseCaseSheet({ caseId, timeline, onClose }: CloseCaseSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateCase = useUpdateCase(t('cases.timeline.caseClosed'));
  const form = useForm<{ outcome?: CaseOutcome }>({
    initialValues: {},
    validationSchema,
    async onSubmit({ outcome }) {
      await updateCase.mutateAsync({ id: caseId, state: 'closed', outcome });
      onClose();
    },
  });
  const { value, onChange, error } = form.bindField('outcome');
  const contradictsEnrollment = timeline.withdrawal
    ? value === 'returned'
    : value === 'dropout' || value === 'transfer';

  return (
    <FormSheet
      title={t('cases.close.action')}
      subtitle={formatFullName(timeline.pupil)}
      form={form}
      submitLabel={t('cases.close.action')}
      onClose={onClose}
    >
      <FieldFrame label={t('cases.close.outcome')} hint={t('cases.close.hint')} error={error}>
        <View role="radiogroup">
          {OUTCOMES.map((outcome) => (
            <CheckRow
              key={outcome}
              role="radio"
              title={t(`cases.outcomes.${outcome}`)}
              value={value === outcome}
              onChange={() => onChange(outcome)}
            />
          ))}
        </View>
      </FieldFrame>
      {contradictsEnrollment && (
        <Notice
          icon="information-circle"
          tone="warning"
          message={t(
            timeline.withdrawal ? 'cases.close.staysWithdrawn' : 'cases.close.staysEnrolled',
          )}
        />
      )}
    </FormSheet>
  );
}
