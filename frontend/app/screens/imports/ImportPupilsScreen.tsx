import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { FileStep } from '@/components/imports/FileStep';
import { ImportLayout } from '@/components/imports/ImportLayout';
import { PupilColumnStep } from '@/components/imports/pupils/PupilColumnStep';
import { PupilQuestions } from '@/components/imports/pupils/PupilQuestions';
import { UndoableImports } from '@/components/imports/pupils/UndoableImports';
import { ReviewStep } from '@/components/imports/ReviewStep';
import { UpdateSwitch } from '@/components/imports/UpdateSwitch';
import { Notice } from '@/components/ui';
import { usePupilImport } from '@/hooks/imports/usePupilImport';
import { useClassName } from '@/hooks/pupils/classes/useClasses';
import type { ImportField } from '@/services/api/generated';
import { getPupilTexts, listPupilDetails } from '@/utils/formatting/imports';
import { formatRegisterName } from '@/utils/formatting/names';

const CLASS_LIST_FIELDS: ImportField[] = [
  'last_name',
  'first_name',
  'gender',
  'birth_date',
  'parent_phone',
  'registration_number',
];

export function ImportPupilsScreen({ route }: ScreenProps<'ImportPupils'>): ReactElement {
  const { t } = useTranslation();
  const { classId } = route.params;
  const className = useClassName(classId);
  const state = usePupilImport(classId);
  const { step, preview, submission } = state;

  return (
    <ImportLayout state={state} targetName={className} submitAction={submission.action}>
      {step === 'file' && (
        <FileStep
          state={state}
          templateFields={classId ? CLASS_LIST_FIELDS : ['class_name', ...CLASS_LIST_FIELDS]}
        >
          {!classId && <Notice icon="albums" message={t('imports.pupils.schoolHint')} />}
          <UndoableImports />
        </FileStep>
      )}
      {preview && step === 'columns' && (
        <PupilColumnStep state={state} preview={preview} isForSchool={!classId} />
      )}
      {preview && step === 'review' && (
        <ReviewStep
          state={state}
          preview={preview}
          describeRow={(row) => ({
            title: formatRegisterName(row).trim(),
            details: listPupilDetails(row),
          })}
          getRowTexts={getPupilTexts}
        >
          <PupilQuestions preview={preview} onAnswer={state.setAnswers} />
          <UpdateSwitch submission={submission} />
        </ReviewStep>
      )}
    </ImportLayout>
  );
}
