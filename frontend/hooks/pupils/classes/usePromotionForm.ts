import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { type Form, useForm } from '@/hooks/useForm';
import {
  type ClassGroup,
  promoteClassMutation,
  type PromotionCreate,
  type Pupil,
} from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';
import type { FinalExitReason } from '@/utils/domain/pupilValues';
import { object, string } from '@/utils/domain/validation';

export type ClassOutcome = 'promotion' | 'graduation';
export type PupilOutcome = 'promotion' | 'repetition' | FinalExitReason;

export interface PupilDecision {
  pupil: Pupil;
  outcome: PupilOutcome;
}

/** The id of the class that each outcome leads to. */
type TargetClassIds = Record<'promotion' | 'repetition', string>;

export interface PromotionForm {
  form: Form<TargetClassIds>;
  isDirty: boolean;
  classOutcome: ClassOutcome;
  setClassOutcome: (outcome: ClassOutcome) => void;
  decisions: PupilDecision[];
  setPupilOutcome: (pupilId: string, outcome: PupilOutcome) => void;
  counts: Record<'promotion' | 'repetition' | 'withdrawal', number>;
}

function isExitReason(outcome: PupilOutcome): outcome is FinalExitReason {
  return outcome !== 'promotion' && outcome !== 'repetition';
}

function buildRequestBody(decisions: PupilDecision[], classIds: TargetClassIds): PromotionCreate {
  const body: PromotionCreate = { moves: [], withdrawals: [] };
  for (const { pupil, outcome } of decisions) {
    if (isExitReason(outcome)) body.withdrawals.push({ pupil_id: pupil.id, reason: outcome });
    else body.moves.push({ pupil_id: pupil.id, class_id: classIds[outcome] });
  }
  return body;
}

export function usePromotionForm(
  { id, name }: ClassGroup,
  pupils: Pupil[],
  onSaved: () => void,
): PromotionForm {
  const { t } = useTranslation();
  const promoteClass = useApiMutation(['classes', 'pupils'], promoteClassMutation());
  const [classOutcome, setClassOutcome] = useState<ClassOutcome>('promotion');
  const [outcomesByPupilId, setOutcomesByPupilId] = useState<Record<string, PupilOutcome>>({});

  const decisions = pupils.map((pupil) => ({
    pupil,
    outcome: outcomesByPupilId[pupil.id] ?? classOutcome,
  }));
  const counts = {
    promotion: decisions.filter(({ outcome }) => outcome === 'promotion').length,
    repetition: decisions.filter(({ outcome }) => outcome === 'repetition').length,
    withdrawal: decisions.filter(({ outcome }) => isExitReason(outcome)).length,
  };

  const form = useForm({
    initialValues: { promotion: '', repetition: '' },
    validationSchema: object({
      promotion: counts.promotion > 0 ? string().required() : string(),
      repetition: counts.repetition > 0 ? string().required() : string(),
    }),
    async onSubmit(classIds) {
      const body = buildRequestBody(decisions, classIds);
      await promoteClass.mutateAsync({ path: { class_id: id }, body });
      showToast(t('classes.newYear.done', { name }));
      onSaved();
    },
  });

  return {
    form,
    isDirty: form.isDirty || Object.keys(outcomesByPupilId).length > 0,
    classOutcome,
    setClassOutcome,
    decisions,
    setPupilOutcome: (pupilId, outcome) =>
      setOutcomesByPupilId((outcomes) => ({ ...outcomes, [pupilId]: outcome })),
    counts,
  };
}
