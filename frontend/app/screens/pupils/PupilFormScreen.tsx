import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { CreatePupilForm } from '@/components/pupils/CreatePupilForm';
import { EditPupilForm } from '@/components/pupils/EditPupilForm';
import type { Pupil } from '@/services/api/generated';

export function PupilFormScreen({ navigation, route }: ScreenProps<'PupilForm'>): ReactElement {
  const { classId, pupilId } = route.params;
  const [previousPupil, setPreviousPupil] = useState<Pupil>();

  return pupilId ? (
    <EditPupilForm
      pupilId={pupilId}
      onSaved={() => navigation.goBack()}
      // Also closes the deleted pupil's detail screen.
      onDeleted={() => navigation.pop(2)}
    />
  ) : (
    <CreatePupilForm
      key={previousPupil?.id}
      classId={classId}
      previousPupil={previousPupil}
      onAddAnother={setPreviousPupil}
    />
  );
}
