import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useSchool } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { i18n } from '@/i18n';
import type { PupilImport, PupilImportCreate } from '@/services/api/generated';
import { requestConfirmation } from '@/stores/confirmationStore';
import { isFullyRecognized } from '@/utils/domain/imports';
import { getSchoolYear } from '@/utils/formatting/schoolYears';

import { type ImportState, useImport } from './useImport';
import { type ListSubmission, useListSubmission } from './useListSubmission';

export type PupilAnswers = Pick<PupilImportCreate, 'date_order' | 'name_order' | 'letter_g_gender'>;

interface PupilImportState extends ImportState<PupilImport> {
  setAnswers: (answers: PupilAnswers) => void;
  submission: ListSubmission;
}

function confirmMonthFirst(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('imports.pupils.monthFirst.title'),
    message: i18n.t('imports.pupils.monthFirst.message'),
    confirmLabel: i18n.t('imports.pupils.monthFirst.confirm'),
  });
}

/** Without classId, the file names the classes. */
export function usePupilImport(classId: string | undefined): PupilImportState {
  const school = useSchool();
  const classYear = getSchoolYear(useSchoolToday(), school.country);
  const [importId] = useState(() => randomUUID());
  const state = useImport<PupilImport, PupilAnswers>({
    kind: 'pupils',
    topics: ['pupils', 'classes'],
    fields: { id: importId, school_id: school.id, class_id: classId, class_year: classYear },
    getFirstStep: ({ table }) => (isFullyRecognized(table) ? 'review' : 'columns'),
  });
  const isMonthFirstDetected =
    state.preview?.date_order === 'month_first' && !state.answers.date_order;
  const submission = useListSubmission(state, isMonthFirstDetected ? confirmMonthFirst : undefined);
  return { ...state, submission };
}
