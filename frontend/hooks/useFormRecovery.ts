import { NavigationContainerRefContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import { registerOpenForm, takeInterruptedChanges } from '@/stores/formRecovery';

interface RecoverableForm {
  fieldNames: string[];
  getChanges: () => Record<string, unknown>;
  applyChanges: (changes: Record<string, unknown>) => void;
}

/** Keeps the form's changes when a 401 closes it, and applies them when it next opens. */
export function useFormRecovery({ fieldNames, getChanges, applyChanges }: RecoverableForm): void {
  const navigation = use(NavigationContainerRefContext);
  // useRoute would throw for a form in a sheet's content, which has no route.
  const formKey = [use(NavigationRouteContext)?.key, ...fieldNames].join();

  const readForm = useEffectEvent(() => ({
    formKey,
    changes: getChanges(),
    navigationState: navigation?.getRootState(),
  }));
  const restoreChanges = useEffectEvent(() => {
    const changes = takeInterruptedChanges(formKey);
    if (changes) applyChanges(changes);
  });

  useEffect(() => {
    restoreChanges();
    return registerOpenForm(readForm);
  }, []);
}
