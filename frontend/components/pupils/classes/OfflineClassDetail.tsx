import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RegisterPrintButton } from '@/components/reports/printing/RegisterPrintButton';
import { ScreenScrollView, StackScreen } from '@/components/ui';
import { useClassSummaries } from '@/hooks/pupils/classes/useClasses';
import { useSchool } from '@/hooks/useMembership';

import { ClassShortcuts } from './ClassShortcuts';

interface OfflineClassDetailProps {
  classId: string;
  children: ReactNode;
}

/** For a class whose pupil list is not cached: its roll, timetable and blank register are. */
export function OfflineClassDetail({ classId, children }: OfflineClassDetailProps): ReactElement {
  const { t } = useTranslation();
  const classGroup = useClassSummaries(useSchool().id).data?.find(({ id }) => id === classId);
  return (
    <StackScreen
      title={classGroup?.name ?? t('classes.title')}
      action={classGroup && <RegisterPrintButton classGroup={classGroup} />}
    >
      <ScreenScrollView>
        {classGroup && <ClassShortcuts classGroup={classGroup} />}
        {children}
      </ScreenScrollView>
    </StackScreen>
  );
}
