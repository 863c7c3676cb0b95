import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReenrollmentSheet } from '@/components/pupils/EnrollmentSheets';
import { Button } from '@/components/ui';
import { useManagedPupil } from '@/hooks/cases/useManagedPupil';
import type { PupilTimeline } from '@/services/api/generated';

export function ReturnButton({ timeline }: { timeline: PupilTimeline }): ReactElement | null {
  const { t } = useTranslation();
  const pupil = useManagedPupil(timeline);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!pupil) return null;

  return (
    <>
      <Button
        isCompact
        icon="enter"
        label={t('cases.leave.recordReturn')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ReenrollmentSheet pupil={pupil} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
