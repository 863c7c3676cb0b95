import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { CreatePupilForm } from '@/components/pupils/CreatePupilForm';
import { EditPupilForm } from '@/components/pupils/EditPupilForm';
import type { Pupil } from '@/services/api/generated';

export function PupilFormScreen({ route }: ScreenProps<'PupilForm'>): ReactElement {
  const { classId, pupilId } = route.params;
  const [previousPupil, setPreviousPupil] = useState<Pupil>();

  return pupilId ? (
    <EditPupilForm pupilId={pupilId} />
  ) : (
    <CreatePupilForm
      key={previousPupil?.id}
      classId={classId}
      previousPupil={previousPupil}
      onAddAnother={setPreviousPupil}
    />
  );
}
