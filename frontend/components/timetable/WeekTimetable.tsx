import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, EmptyState, Notice, QueryBoundary, ScreenScrollView } from '@/components/ui';
import type { QueryState } from '@/services/api/combineQueries';
import type { TimetableSlot } from '@/services/api/generated';
import type { GridCell } from '@/utils/domain/timetableGrid';
import { formatTimeRange, formatWeekday } from '@/utils/formatting/dates';
import { formatLessonTitle, formatTeacherName } from '@/utils/formatting/rolls';
import { joinDetails } from '@/utils/formatting/text';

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
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedSlots = (query.data ?? []).filter(({ id }) => selectedIds.includes(id));
  const [firstSlot, secondSlot] = selectedSlots;
  const closeSheet = (): void => setSelectedIds([]);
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
              onSelectSlots={(cellSlots) => setSelectedIds(cellSlots.map(({ id }) => id))}
              onSelectFreeCell={onSelectFreeCell}
            />
          )
        }
      </QueryBoundary>
      {firstSlot && !secondSlot && <LessonSheet slot={firstSlot} onClose={closeSheet} />}
      {secondSlot && (
        <ActionSheet
          title={t('groups.simultaneousLessons')}
          subtitle={formatWeekday(secondSlot.weekday, 'long')}
          actions={selectedSlots.map((slot) => ({
            icon: 'people',
            label: formatLessonTitle(slot),
            description: joinDetails(formatTimeRange(slot), formatTeacherName(slot)),
            onPress: () => setSelectedIds([slot.id]),
          }))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
