import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFooter, StackScreen } from '@/components/ui';
import type { ImportState, SubmitAction } from '@/hooks/imports/useImport';
import type { ImportStep } from '@/hooks/imports/useImportSteps';
import { joinDetails } from '@/utils/formatting/text';

import { ImportButton } from './ImportButton';

interface ImportLayoutProps {
  state: ImportState;
  /** The class into which pupils are imported. */
  targetName?: string;
  steps?: ImportStep[];
  /** Undefined while the file has nothing to save. */
  submitAction: SubmitAction | undefined;
  /** The current step. */
  children: ReactNode;
}

export function ImportLayout({
  state,
  targetName,
  steps = ['file', 'columns', 'review'],
  submitAction,
  children,
}: ImportLayoutProps): ReactElement {
  const { t } = useTranslation();
  const stepIndex = steps.indexOf(state.step);
  return (
    <StackScreen
      title={t(`imports.${state.kind}.title`)}
      subtitle={joinDetails(
        t('imports.stepNumber', { number: stepIndex + 1, total: steps.length }),
        targetName ? t('imports.into', { name: targetName }) : t(`imports.steps.${state.step}`),
      )}
    >
      {children}
      <ScreenFooter>
        <ImportButton state={state} nextStep={steps[stepIndex + 1]} submitAction={submitAction} />
      </ScreenFooter>
    </StackScreen>
  );
}
