import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReenrollmentSheet, WithdrawalSheet } from '@/components/pupils/EnrollmentSheets';
import { CheckRow, FieldFrame, FormSheet, Notice } from '@/components/ui';
import { useUpdateCase } from '@/hooks/cases/useCaseMutations';
import { useManagedPupil } from '@/hooks/cases/useManagedPupil';
import { useForm } from '@/hooks/useForm';
import type { CaseOutcome, PupilTimeline } from '@/services/api/generated';
import { object, string } from '@/utils/domain/validation';
import { formatFullName } from '@/utils/formatting/names';

const OUTCOMES: CaseOutcome[] = ['returned', 'corrected', 'dropout', 'transfer', 'other'];
const validationSchema = object({ outcome: string().required() });

type EnrollmentChange = 'returned' | 'dropout' | 'transfer';

/** Returns outcome if it contradicts the pupil's enrollment. */
function findEnrollmentChange(
  { withdrawal }: PupilTimeline,
  outcome: CaseOutcome | undefined,
): EnrollmentChange | undefined {
  if (outcome === 'returned') return withdrawal ? outcome : undefined;
  const hasLeft = withdrawal && withdrawal.reason !== 'leave';
  return !hasLeft && (outcome === 'dropout' || outcome === 'transfer') ? outcome : undefined;
}

interface CloseCaseSheetProps {
  caseId: string;
  timeline: PupilTimeline;
  onClose: () => void;
}

/** For an admin, a return or a departure continues with its own form, which closes the case. */
export function CloseCaseSheet({ caseId, timeline, onClose }: CloseCaseSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateCase = useUpdateCase(t('cases.timeline.caseClosed'));
  const pupil = useManagedPupil(timeline);
  const [submittedChange, setSubmittedChange] = useState<EnrollmentChange>();
  const form = useForm<{ outcome?: CaseOutcome }>({
    initialValues: {},
    validationSchema,
    async onSubmit({ outcome }) {
      const change = findEnrollmentChange(timeline, outcome);
      if (pupil && change) return setSubmittedChange(change);
      await updateCase.mutateAsync({ id: caseId, state: 'closed', outcome });
      onClose();
    },
  });
  const { value, onChange, error } = form.bindField('outcome');
  const selectedChange = findEnrollmentChange(timeline, value);

  if (pupil && submittedChange) {
    return submittedChange === 'returned' ? (
      <ReenrollmentSheet pupil={pupil} onClose={onClose} />
    ) : (
      <WithdrawalSheet pupil={pupil} initialReason={submittedChange} onClose={onClose} />
    );
  }
  return (
    <FormSheet
      title={t('cases.close.action')}
      subtitle={formatFullName(timeline.pupil)}
      form={form}
      submitLabel={t(pupil && selectedChange ? 'common.continue' : 'cases.close.action')}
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
      {!pupil && selectedChange && (
        <Notice
          icon="information-circle"
          tone="warning"
          message={t(
            selectedChange === 'returned'
              ? 'cases.close.staysWithdrawn'
              : 'cases.close.staysEnrolled',
          )}
        />
      )}
    </FormSheet>
  );
}
