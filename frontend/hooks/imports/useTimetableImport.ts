import { useTranslation } from 'react-i18next';

import { useSchool } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { TimetableImport, TimetableMapping } from '@/services/api/generated';
import { requestConfirmation } from '@/stores/confirmationStore';
import { isFullyRecognized } from '@/utils/domain/imports';
import { needsMappingCheck } from '@/utils/domain/timetableMapping';
import { getSchoolYear } from '@/utils/formatting/schoolYears';

import { type ImportState, type SubmitAction, useImport } from './useImport';
import type { ImportStep } from './useImportSteps';

interface TimetableImportState extends ImportState<TimetableImport> {
  mapping: TimetableMapping | undefined;
  setMapping: (mapping: TimetableMapping) => void;
  submitAction: SubmitAction | undefined;
}

function getFirstStep({ table, mapping }: TimetableImport): ImportStep {
  const isFetExport = table.columns.activity_id && table.missing_fields.length === 0;
  if (!isFetExport && !isFullyRecognized(table)) return 'columns';
  return needsMappingCheck(mapping) ? 'mapping' : 'review';
}

export function useTimetableImport(): TimetableImportState {
  const { t } = useTranslation();
  const school = useSchool();
  const classYear = getSchoolYear(useSchoolToday(), school.country);
  const state = useImport<TimetableImport, { mapping: TimetableMapping }>({
    kind: 'timetable',
    topics: ['timetable', 'classes', 'members'],
    fields: { school_id: school.id, class_year: classYear },
    getFirstStep,
  });
  const { preview } = state;
  const changedCount = preview?.slots.filter(({ status }) => status !== 'duplicate').length ?? 0;
  const removedCount = preview?.removed_count ?? 0;
  // An edit builds on the previous one, even when the preview does not include that one yet.
  const isPreviewStale = state.progress !== undefined || state.previewError !== null;

  async function saveTimetable(): Promise<void> {
    const isConfirmed =
      removedCount === 0 ||
      (await requestConfirmation({
        title: t('imports.timetable.replaceTitle'),
        message: t('imports.timetable.removed', { count: removedCount }),
        confirmLabel: t('imports.timetable.replace'),
        isDestructive: true,
      }));
    if (isConfirmed) state.saveImport();
  }

  const label =
    changedCount > 0
      ? t('imports.timetable.submit', { count: changedCount })
      : t('imports.timetable.replace');
  return {
    ...state,
    mapping: (isPreviewStale && state.answers.mapping) || preview?.mapping,
    setMapping: (mapping) => state.setAnswers({ mapping }),
    submitAction: changedCount + removedCount > 0 ? { label, onPress: saveTimetable } : undefined,
  };
}
