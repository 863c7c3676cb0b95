import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExcuseDecisionButtons } from '@/components/excuses/ExcuseDecisionButtons';
import {
  Button,
  IconCircle,
  ListRow,
  QueryBoundary,
  Sheet,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useCreateExcuse } from '@/hooks/excuses/useCreateExcuse';
import { useAbsencesOnDate } from '@/hooks/reports/history/usePupilAbsences';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { PupilAbsence } from '@/services/api/generated';
import {
  type AbsenceDay,
  describeAbsenceDay,
  getLessonStatus,
  groupAbsencesByDay,
} from '@/utils/domain/absenceDays';
import { formatDate, formatTimeRange } from '@/utils/formatting/dates';
import { capitalizeText, joinDetails } from '@/utils/formatting/text';

import { AbsenceDayAction, type AbsenceDayActionProps } from './AbsenceDayAction';
import { DayExcuseNote } from './DayExcuseNote';
import { DAY_STATUS_ICONS } from './dayStatus';

interface AbsenceRowProps {
  pupilId: string;
  lesson: PupilAbsence;
  canExcuse: boolean;
}

function AbsenceRow({ pupilId, lesson, canExcuse }: AbsenceRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const creation = useCreateExcuse();
  const { date, slot_id, subject, start } = lesson;
  const status = getLessonStatus(lesson);
  return (
    <ListRow
      title={subject}
      subtitle={joinDetails(formatTimeRange(lesson), t(`history.dayStatus.${status}`))}
      leading={!isNarrow && <IconCircle {...DAY_STATUS_ICONS[status]} />}
      trailing={
        canExcuse &&
        status === 'absent' && (
          <Button
            isCompact
            variant="text"
            className="-my-1"
            label={t('history.excuseLesson')}
            accessibilityLabel={t('history.excuseLessonLabel', { subject, time: start })}
            isBusy={creation.isPending}
            onPress={() =>
              creation.mutate({ pupil_id: pupilId, start_date: date, end_date: date, slot_id })
            }
          />
        )
      }
    />
  );
}

function DayDetails(props: AbsenceDayActionProps): ReactElement {
  const { pupilId, day, canExcuse, canExplain } = props;
  return (
    <>
      <View>
        {day.lessons.map((lesson) => (
          <AbsenceRow
            key={lesson.slot_id}
            pupilId={pupilId}
            lesson={lesson}
            canExcuse={canExcuse}
          />
        ))}
      </View>
      {day.excuses.map((excuse) => (
        <Fragment key={excuse.id}>
          <DayExcuseNote excuse={excuse} isOwnNote={canExplain} />
          {canExcuse && <ExcuseDecisionButtons excuse={excuse} />}
        </Fragment>
      ))}
      <AbsenceDayAction {...props} />
    </>
  );
}

interface AbsenceDaySheetProps extends Omit<AbsenceDayActionProps, 'day'> {
  date: string;
  today: string;
  /** The day from the absence list, so that it opens offline. Without it, the sheet fetches it. */
  loadedDay: AbsenceDay | undefined;
  onClose: () => void;
}

export function AbsenceDaySheet({
  date,
  today,
  loadedDay,
  onClose,
  ...props
}: AbsenceDaySheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useAbsencesOnDate(props.pupilId, date, { enabled: !loadedDay });
  const day = loadedDay ?? groupAbsencesByDay(query.data?.items ?? [])[0];
  return (
    <Sheet
      title={capitalizeText(formatDate(date, 'long'))}
      subtitle={day && describeAbsenceDay(day, today)}
      onClose={onClose}
    >
      {day ? (
        <DayDetails day={day} {...props} />
      ) : (
        <QueryBoundary isInline query={query} skeleton={<SkeletonRows rowCount={3} />}>
          {() => (
            <Text color="muted" className="text-center">
              {t('history.noAbsencesTitle')}
            </Text>
          )}
        </QueryBoundary>
      )}
    </Sheet>
  );
}
