import { clsx } from 'clsx';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Text, Touchable } from '@/components/ui';
import {
  cyclePupilStatus,
  type DraftOptions,
  getNextStatus,
  usePupilStatus,
} from '@/hooks/rolls/usePupilStatus';
import type { AttendanceStatus } from '@/services/api/generated';
import type { RollPupil } from '@/utils/domain/rollPupils';
import type { Lesson } from '@/utils/domain/rolls';
import { formatDate } from '@/utils/formatting/dates';
import { formatRegisterName } from '@/utils/formatting/names';
import { joinDetails } from '@/utils/formatting/text';

import { STATUS_STYLES, StatusMark } from './StatusMark';

function formatHint(
  t: TFunction,
  { isEnrolled, isExcused, isAway, missedLesson, gender }: RollPupil,
  date: string,
  status: AttendanceStatus | undefined,
): string | undefined {
  if (!isEnrolled) return t('rolls.hint.notEnrolled');
  if (isExcused) return t(`rolls.hint.excused.${gender}`);
  if (isAway) return t(`rolls.hint.away.${gender}`);
  if (!missedLesson) return undefined;
  if (missedLesson.date !== date) {
    return t(`rolls.hint.absentOn.${gender}`, { date: formatDate(missedLesson.date, 'dayMonth') });
  }
  const hintName = status === 'absent' ? 'alsoAbsentAt' : 'absentAt';
  return t(`rolls.hint.${hintName}.${gender}`, { time: missedLesson.start });
}

interface RollPupilRowProps {
  lesson: Lesson;
  pupil: RollPupil;
  isReadOnly: boolean;
  draftOptions: DraftOptions;
  /** False for a read-only lesson without a roll, in which nobody is known to be present. */
  showsPresence: boolean;
}

export const RollPupilRow = memo(function RollPupilRow({
  lesson,
  pupil,
  isReadOnly,
  draftOptions,
  showsPresence,
}: RollPupilRowProps): ReactElement {
  const { t } = useTranslation();
  const status = usePupilStatus(lesson, pupil);
  const { rowClass } = STATUS_STYLES[status ?? 'unmarked'];
  const showsStatus = showsPresence || status !== 'present';
  const name = formatRegisterName(pupil);
  const hint = joinDetails(pupil.registrationNumber, formatHint(t, pupil, lesson.date, status));
  const statusLabel = t(`rolls.status.${pupil.gender}.${status ?? 'unmarked'}`);
  const nextStatusLabel = t(
    `rolls.status.${pupil.gender}.${getNextStatus(status, pupil) ?? 'unmarked'}`,
  );

  return (
    <Touchable
      aria-label={hint ? `${name}, ${hint}` : name}
      accessibilityValue={showsStatus ? { text: statusLabel } : undefined}
      accessibilityHint={isReadOnly ? undefined : t('rolls.tapHint', { status: nextStatusLabel })}
      disabled={isReadOnly}
      onPress={() => cyclePupilStatus(lesson, pupil, draftOptions)}
      className={clsx(
        'min-h-16 flex-row items-center gap-2 rounded-row border px-3 py-2',
        rowClass,
      )}
    >
      <Avatar name={name} />
      <View className="flex-1">
        <Text variant="row">{name}</Text>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
      </View>
      {showsStatus && <StatusMark status={status} label={statusLabel} />}
    </Touchable>
  );
});
