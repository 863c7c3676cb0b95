import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Notice, QueryBoundary, ScreenScrollView } from '@/components/ui';
import type { QueryState } from '@/services/api/combineQueries';
import type { TimetableSlot } from '@/services/api/generated';
import type { GridCell } from '@/utils/domain/timetableGrid';

import { LessonSheet } from './LessonSheet';
import { WeekGrid, WeekGridSkeleton } from './WeekGrid';

interface WeekTimetableProps {
  query: QueryState<TimetableSlot[]>;
  /** A class's cells show subjects; a teacher's show classes. */
  owner: 'class' | 'teacher';
  onSelectFreeCell?: (cell: GridCell) => void;
}

/** The week grid with its load states and the sheet of the selected lesson. */
export function WeekTimetable({
  query,
  owner,
  onSelectFreeCell,
}: WeekTimetableProps): ReactElement {
  const { t } = useTranslation();
  const [selectedSlotId, setSelectedSlotId] = useState<string>();
  const selectedSlot = query.data?.find(({ id }) => id === selectedSlotId);
  const isEmpty = query.data?.length === 0;

  return (
    <>
      {isEmpty && onSelectFreeCell && (
        <Notice icon="hand-left" message={t('timetable.emptyGridHint')} className="mx-5 mb-3" />
      )}
      <QueryBoundary query={query} skeleton={<WeekGridSkeleton />}>
        {(slots) =>
          isEmpty && !onSelectFreeCell ? (
            <ScreenScrollView>
              <EmptyState
                icon="calendar"
                title={t('timetable.emptyTitle')}
                message={t(`timetable.emptyMessage.${owner}`)}
              />
            </ScreenScrollView>
          ) : (
            <WeekGrid
              slots={slots}
              labelField={owner === 'class' ? 'subject' : 'class_name'}
              onSelectSlot={({ id }) => setSelectedSlotId(id)}
              onSelectFreeCell={onSelectFreeCell}
            />
          )
        }
      </QueryBoundary>
      {selectedSlot && (
        <LessonSheet slot={selectedSlot} onClose={() => setSelectedSlotId(undefined)} />
      )}
    </>
  );
}
