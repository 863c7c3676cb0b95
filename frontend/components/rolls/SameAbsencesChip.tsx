import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui';
import { type DraftOptions, setPupilStatuses } from '@/hooks/rolls/usePupilStatus';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { selectDraftStatuses } from '@/services/offline/selectors';
import type { RollPupil } from '@/utils/domain/rollPupils';
import type { Lesson } from '@/utils/domain/rolls';
import { formatDate } from '@/utils/formatting/dates';

interface SameAbsencesChipProps {
  lesson: Lesson;
  pupils: RollPupil[];
  draftOptions: DraftOptions;
}

/** Marks absent the pupils who missed their previous lesson. A second tap reverts them. */
export function SameAbsencesChip({
  lesson,
  pupils,
  draftOptions,
}: SameAbsencesChipProps): ReactElement | null {
  const { t } = useTranslation();
  const absentees = pupils.filter(({ missedLesson }) => missedLesson);
  const isApplied = useOfflineStore((store) =>
    absentees.every(({ pupil_id }) => selectDraftStatuses(store, lesson)?.[pupil_id] === 'absent'),
  );
  const [earliestDate] = absentees.map(({ missedLesson }) => missedLesson?.date).sort();
  if (!earliestDate) return null;

  const label = t(earliestDate === lesson.date ? 'rolls.sameAbsences' : 'rolls.sameAbsencesAsOn', {
    pupilCount: absentees.length,
    date: formatDate(earliestDate, 'dayMonth'),
  });
  return (
    <View className="-mt-1.5 mb-1.5">
      <Chip
        label={label}
        isSelected={isApplied}
        trailingIcon={isApplied ? 'checkmark' : 'copy-outline'}
        onPress={() =>
          setPupilStatuses(lesson, absentees, isApplied ? undefined : 'absent', draftOptions)
        }
      />
    </View>
  );
}
