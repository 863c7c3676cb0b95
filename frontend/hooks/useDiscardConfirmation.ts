import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { i18n } from '@/i18n';
import { requestConfirmation } from '@/stores/confirmationStore';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('common.discardTitle'),
    message: i18n.t('common.discardMessage'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    isDestructive: true,
  });
}

/** Asks before the screen closes, by any back button or gesture, while it has unsaved input. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
