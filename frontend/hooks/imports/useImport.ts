import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useApiMutation } from '@/hooks/useApiMutation';
import type { ImportField, ImportTable, RowCorrection, Topic } from '@/services/api/generated';
import { getDeviceServices } from '@/services/device/deviceServices';
import type { PickedFile } from '@/services/device/types';
import { showErrorToast } from '@/services/errorReporting';
import { uploadImport } from '@/services/imports';
import { dismissToast, showToast } from '@/stores/toastStore';
import {
  type FieldTexts,
  type ImportKind,
  type ImportPreview,
  mergeCorrection,
  type PreviewRow,
} from '@/utils/domain/imports';
import { formatImportResult } from '@/utils/formatting/imports';

import { type ImportStep, useImportSteps } from './useImportSteps';

interface Selection<Answers> {
  file: PickedFile;
  columns: ImportTable['columns'];
  corrections: RowCorrection[];
  answers: Partial<Answers>;
}

interface ImportOptions<Preview> {
  kind: ImportKind;
  topics: Topic[];
  /** Sent with every request. */
  fields: object;
  getFirstStep: (preview: Preview) => ImportStep;
}

export interface SubmitAction {
  label: string;
  onPress: () => void;
}

export interface ImportState<Preview extends ImportPreview = ImportPreview> {
  kind: ImportKind;
  step: ImportStep;
  fileName: string | undefined;
  /** The uploaded fraction; undefined while no request is pending. */
  progress: number | undefined;
  /** The latest preview of the file, which stays while the next one loads or fails. */
  preview: Preview | undefined;
  previewError: Error | null;
  openStep: (step: ImportStep) => void;
  pickFile: () => void;
  retryPreview: () => void;
  selectColumns: (field: ImportField, headers: string[]) => void;
  correctRow: (row: PreviewRow, values: FieldTexts) => void;
  saveImport: (extraFields?: object) => void;
}

/** Answers are the request fields by which the admin settles what the file leaves open. */
export function useImport<Preview extends ImportPreview, Answers = object>({
  kind,
  topics,
  fields,
  getFirstStep,
}: ImportOptions<Preview>): ImportState<Preview> & {
  answers: Partial<Answers>;
  setAnswers: (answers: Partial<Answers>) => void;
} {
  const navigation = useNavigation();
  const [progress, setProgress] = useState(0);
  const [preview, setPreview] = useState<Preview>();

  function uploadFile(selection: Selection<Answers>, extraFields: object): Promise<Preview> {
    const { file, columns, corrections, answers } = selection;
    const allFields = { ...fields, columns, corrections, ...answers, ...extraFields };
    return uploadImport({ kind, file, fields: allFields, onProgress: setProgress });
  }

  const previewMutation = useApiMutation([], {
    mutationFn: (selection: Selection<Answers>) => uploadFile(selection, { dry_run: true }),
    onMutate: dismissToast,
  });
  const saveMutation = useApiMutation(topics, {
    mutationFn: (request: { selection: Selection<Answers>; extraFields?: object }) =>
      uploadFile(request.selection, { ...request.extraFields, dry_run: false }),
    onSuccess: (result) => showToast(formatImportResult(kind, result)),
  });
  const selection = previewMutation.variables;
  const answers = selection?.answers ?? {};
  const isSaved = saveMutation.isSuccess;
  const hasUnsavedInput = Boolean(selection?.corrections.length || Object.keys(answers).length);
  const { step, openStep, resetSteps } = useImportSteps(hasUnsavedInput, isSaved);

  // After the render in which useImportSteps stops intercepting the back action.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function requestPreview(nextSelection: Selection<Answers>, isFirst: boolean): void {
    previewMutation.mutate(nextSelection, {
      onSuccess(nextPreview) {
        setPreview(nextPreview);
        if (isFirst) resetSteps(getFirstStep(nextPreview));
      },
    });
  }

  function changeSelection(changes: Partial<Selection<Answers>>): void {
    if (selection && !saveMutation.isPending)
      requestPreview({ ...selection, ...changes }, !preview);
  }

  function openFile(file: PickedFile): void {
    setPreview(undefined);
    resetSteps('file');
    requestPreview({ file, columns: {}, corrections: [], answers: {} }, true);
  }

  return {
    kind,
    step,
    fileName: selection?.file.name,
    progress: previewMutation.isPending || saveMutation.isPending ? progress : undefined,
    preview,
    previewError: previewMutation.error,
    answers,
    openStep,
    pickFile() {
      getDeviceServices()
        .filePicker.pickFile()
        .then((file) => file && openFile(file), showErrorToast);
    },
    retryPreview: () => changeSelection({}),
    selectColumns: (field, headers) =>
      changeSelection({ columns: { ...selection?.columns, [field]: headers } }),
    correctRow: (row, values) =>
      changeSelection({ corrections: mergeCorrection(selection?.corrections ?? [], row, values) }),
    setAnswers: (changes) => changeSelection({ answers: { ...answers, ...changes } }),
    saveImport(extraFields) {
      if (selection) saveMutation.mutate({ selection, extraFields });
    },
  };
}
