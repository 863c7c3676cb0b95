import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { ColumnStep } from '@/components/imports/ColumnStep';
import { FileStep } from '@/components/imports/FileStep';
import { ImportFileCard } from '@/components/imports/ImportFileCard';
import { ImportLayout } from '@/components/imports/ImportLayout';
import { ReviewStep } from '@/components/imports/ReviewStep';
import { ClassGrids } from '@/components/imports/timetable/ClassGrids';
import { DayMapping } from '@/components/imports/timetable/DayMapping';
import { PeriodMapping } from '@/components/imports/timetable/PeriodMapping';
import { StudentSetMapping } from '@/components/imports/timetable/StudentSetMapping';
import { TimetableSummary } from '@/components/imports/timetable/TimetableSummary';
import { Button, ScreenScrollView } from '@/components/ui';
import { useTimetableImport } from '@/hooks/imports/useTimetableImport';
import { hasErrorCode } from '@/services/api/errors';
import { describeTimetableRow } from '@/utils/formatting/imports';

const FIELDS = [
  'class_name',
  'day',
  'hour',
  'subject',
  'teacher_name',
  'room',
  'group_name',
] as const;

export function ImportTimetableScreen({
  navigation,
}: ScreenProps<'ImportTimetable'>): ReactElement {
  const { t } = useTranslation();
  const state = useTimetableImport();
  const { step, preview, mapping, setMapping } = state;

  return (
    <ImportLayout
      state={state}
      steps={['file', 'columns', 'mapping', 'review']}
      submitAction={state.submitAction}
    >
      {step === 'file' && (
        <FileStep state={state} templateFields={[...FIELDS]}>
          {hasErrorCode(state.previewError, 'timetable_not_weekly') && (
            <Button
              variant="secondary"
              icon="clipboard"
              label={t('registers.title')}
              onPress={() => navigation.replace('RollMode')}
            />
          )}
        </FileStep>
      )}
      {preview && step === 'columns' && (
        <ColumnStep state={state} preview={preview} fields={[...FIELDS]} />
      )}
      {mapping && step === 'mapping' && (
        <ScreenScrollView>
          <ImportFileCard state={state} />
          <PeriodMapping
            periods={mapping.periods}
            onChange={(periods) => setMapping({ ...mapping, periods })}
          />
          <DayMapping
            periods={mapping.periods}
            onChange={(periods) => setMapping({ ...mapping, periods })}
          />
          <StudentSetMapping
            studentSets={mapping.student_sets}
            onChange={(student_sets) => setMapping({ ...mapping, student_sets })}
          />
        </ScreenScrollView>
      )}
      {preview && step === 'review' && (
        <ReviewStep
          state={state}
          preview={preview}
          describeRow={describeTimetableRow}
          getRowTexts={(row) => Object.fromEntries(FIELDS.map((field) => [field, row[field]]))}
        >
          <TimetableSummary preview={preview} />
          <ClassGrids slots={preview.slots} />
          <Button
            variant="secondary"
            icon="time"
            isCompact
            label={t('imports.steps.mapping')}
            onPress={() => state.openStep('mapping')}
          />
        </ReviewStep>
      )}
    </ImportLayout>
  );
}
