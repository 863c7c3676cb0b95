import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import {
  type ClassGroup,
  deleteClassMutation,
  updateClassMutation,
} from '@/services/api/generated';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';

interface ClassActions {
  archiveClass: () => Promise<void>;
  restoreClass: () => void;
  deleteClass: () => Promise<void>;
}

export function useClassActions({ id, name }: ClassGroup): ClassActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const path = { class_id: id };
  const archiveMutation = useApiMutation(['classes'], {
    ...updateClassMutation(),
    onSuccess: ({ archived }) =>
      showToast(t(archived ? 'classes.actions.archived' : 'classes.actions.restored', { name })),
  });
  const deleteMutation = useApiMutation(['classes'], {
    ...deleteClassMutation(),
    successMessage: t('classes.actions.deleted', { name }),
  });

  function confirmAction(action: 'archive' | 'delete'): Promise<boolean> {
    return requestConfirmation({
      title: t(`classes.actions.${action}Title`, { name }),
      message: t(`classes.actions.${action}Message`),
      confirmLabel: t(`classes.actions.${action}`),
      isDestructive: true,
    });
  }

  return {
    async archiveClass() {
      if (await confirmAction('archive'))
        archiveMutation.mutate({ path, body: { archived: true } });
    },
    restoreClass: () => archiveMutation.mutate({ path, body: { archived: false } }),
    async deleteClass() {
      if (await confirmAction('delete')) {
        deleteMutation.mutate({ path }, { onSuccess: () => navigation.goBack() });
      }
    },
  };
}
