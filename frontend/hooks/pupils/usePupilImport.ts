import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import type { DateOrder, PupilImport } from '@/services/api/generated';
import { getDeviceServices } from '@/services/device/deviceServices';
import { showErrorToast } from '@/services/errorReporting';
import { type ImportRequest, uploadPupilList } from '@/services/pupilImport';
import { dismissToast, showToast } from '@/stores/toastStore';

type FileSelection = Pick<ImportRequest, 'file' | 'dateOrder'>;

export interface PupilImportState {
  fileName: string | undefined;
  /** The uploaded fraction; undefined while no request is pending. */
  progress: number | undefined;
  preview: PupilImport | undefined;
  previewError: Error | null;
  isSaving: boolean;
  pickFile: () => void;
  requestPreview: (dateOrder?: DateOrder) => void;
  saveValidRows: () => void;
}

export function usePupilImport(classId: string, onSaved: () => void): PupilImportState {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(0);
  const previewMutation = useApiMutation(['pupils'], {
    mutationFn: (selection: FileSelection) =>
      uploadPupilList({ ...selection, classId, isDryRun: true, onProgress: setProgress }),
    onMutate: dismissToast,
  });
  const saveMutation = useApiMutation(['pupils'], {
    mutationFn: (selection: FileSelection) =>
      uploadPupilList({ ...selection, classId, isDryRun: false, onProgress: setProgress }),
    onSuccess: ({ created_count }) => showToast(t('imports.done', { count: created_count })),
  });
  const selection = previewMutation.variables;

  return {
    fileName: selection?.file.name,
    progress: previewMutation.isPending || saveMutation.isPending ? progress : undefined,
    preview: previewMutation.data,
    previewError: previewMutation.error,
    isSaving: saveMutation.isPending,
    pickFile() {
      getDeviceServices()
        .filePicker.pickFile()
        .then((file) => file && previewMutation.mutate({ file }), showErrorToast);
    },
    requestPreview(dateOrder = selection?.dateOrder) {
      if (selection && !saveMutation.isPending) previewMutation.mutate({ ...selection, dateOrder });
    },
    saveValidRows() {
      if (selection) saveMutation.mutate(selection, { onSuccess: () => onSaved() });
    },
  };
}
