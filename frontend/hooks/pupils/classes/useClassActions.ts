import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useConfirmedMutation } from '@/hooks/useConfirmedMutation';
import { type ClassGroup, deleteClass, updateClassMutation } from '@/services/api/generated';
import { type ConfirmationRequest, requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';

interface ClassActions {
  archiveClass: () => Promise<void>;
  restoreClass: () => void;
  deleteClass: () => Promise<void>;
}

export function useClassActions({ id, name }: ClassGroup): ClassActions {
  const { t } = useTranslation();
  const path = { class_id: id };
  const archiveMutation = useApiMutation(['classes'], {
    ...updateClassMutation(),
    onSuccess: ({ archived }) =>
      showToast(t(archived ? 'classes.actions.archived' : 'classes.actions.restored', { name })),
  });
  const deletion = useConfirmedMutation(['classes'], {
    getConfirmation: () => buildConfirmation('delete'),
    mutationFn: () => deleteClass({ path }),
    successMessage: t('classes.actions.deleted', { name }),
    onSuccess: useNavigation().goBack,
  });

  function buildConfirmation(action: 'archive' | 'delete'): ConfirmationRequest {
    return {
      title: t(`classes.actions.${action}Title`, { name }),
      message: t(`classes.actions.${action}Message`),
      confirmLabel: t(`classes.actions.${action}`),
      isDestructive: true,
    };
  }

  return {
    async archiveClass() {
      if (await requestConfirmation(buildConfirmation('archive')))
        archiveMutation.mutate({ path, body: { archived: true } });
    },
    restoreClass: () => archiveMutation.mutate({ path, body: { archived: false } }),
    deleteClass: deletion.confirmAndMutate,
  };
}
