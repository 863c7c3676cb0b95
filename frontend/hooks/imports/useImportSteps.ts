import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { confirmDiscard } from '@/hooks/useDiscardConfirmation';

export type ImportStep = 'file' | 'columns' | 'mapping' | 'review';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface ImportSteps {
  step: ImportStep;
  openStep: (step: ImportStep) => void;
  resetSteps: (firstStep: ImportStep) => void;
}

/** Going back returns to the previous step, and from the first one closes the screen. */
export function useImportSteps(hasUnsavedInput: boolean, isSaved: boolean): ImportSteps {
  const navigation = useNavigation();
  const [history, setHistory] = useState<ImportStep[]>([]);
  const hasPreviousStep = history.length > 1;

  usePreventRemove(!isSaved && (hasPreviousStep || hasUnsavedInput), async ({ data }) => {
    if (hasPreviousStep && BACK_ACTION_TYPES.includes(data.action.type)) {
      setHistory(history.slice(0, -1));
    } else if (!hasUnsavedInput || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    step: history.at(-1) ?? 'file',
    openStep(step) {
      const index = history.indexOf(step);
      setHistory(index < 0 ? [...history, step] : history.slice(0, index + 1));
    },
    resetSteps: (firstStep) => setHistory([firstStep]),
  };
}
