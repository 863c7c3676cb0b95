import { useRecyclingState } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATUS_STYLES, StatusMark } from '@/components/rolls/StatusMark';
import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import { cyclePupilStatus, setPupilStatuses, usePupilStatus } from '@/hooks/rolls/usePupilStatus';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { playSelectionHaptic } from '@/services/haptics';
import { selectDraftStatuses } from '@/services/offline/selectors';
import type { SheetCell, SheetRow } from '@/utils/domain/daySheet';
import { formatFullName, formatRegisterName } from '@/utils/formatting/names';
import { formatSubject } from '@/utils/formatting/rolls';
import { joinDetails } from '@/utils/formatting/text';

const STATUS_PRECEDENCE = ['absent', 'late', 'present'] as const;

function LessonMark({ lesson, pupil, presentPupilIds }: SheetCell): ReactElement {
  const { t } = useTranslation();
  const status = usePupilStatus(lesson, pupil) ?? 'unmarked';
  const { icon, tone } = STATUS_STYLES[status];
  return (
    <Touchable
      aria-label={joinDetails(lesson.slot.start, formatSubject(lesson.slot), formatFullName(pupil))}
      accessibilityValue={{ text: t(`rolls.status.${pupil.gender}.${status}`) }}
      className="min-h-12 min-w-12 grow items-center justify-center"
      onPress={() => cyclePupilStatus(lesson, pupil, { presentPupilIds })}
    >
      <Icon name={icon} color={tone} size={18} />
      <Text variant="caption">{lesson.slot.start}</Text>
    </Touchable>
  );
}

/** A tap marks the pupil absent in every lesson. The row unfolds to mark single lessons. */
export const DaySheetRow = memo(function DaySheetRow({ pupil, cells }: SheetRow): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [pupil.pupil_id]);
  const statuses = useOfflineStore((store) =>
    cells.map(
      (cell) => selectDraftStatuses(store, cell.lesson)?.[pupil.pupil_id] ?? cell.pupil.baseStatus,
    ),
  );
  const absentCount = statuses.filter((status) => status === 'absent').length;
  const isAbsentAllDay = absentCount === cells.length;
  const status = STATUS_PRECEDENCE.find((candidate) => statuses.includes(candidate));
  const name = formatRegisterName(pupil);
  const label =
    absentCount > 0 && !isAbsentAllDay
      ? t('daySheet.partOfDay', { absentCount, lessonCount: cells.length })
      : t(`rolls.status.${pupil.gender}.${status ?? 'unmarked'}`);
  const hint = joinDetails(
    pupil.registrationNumber,
    pupil.isAway && t(`rolls.hint.away.${pupil.gender}`),
  );

  function toggleAbsence(): void {
    for (const cell of cells)
      setPupilStatuses(cell.lesson, [cell.pupil], isAbsentAllDay ? 'present' : 'absent', cell);
    void playSelectionHaptic();
  }

  return (
    <View className={clsx('rounded-row border', STATUS_STYLES[status ?? 'unmarked'].rowClass)}>
      <View className="flex-row items-center">
        <Touchable
          aria-label={hint ? `${name}, ${hint}` : name}
          accessibilityValue={{ text: label }}
          className="min-h-16 flex-1 flex-row items-center gap-2 py-2 pl-4"
          onPress={toggleAbsence}
        >
          <View className="flex-1">
            <Text variant="row">{name}</Text>
            {hint ? <Text variant="secondary">{hint}</Text> : null}
          </View>
          <StatusMark status={status} label={label} />
        </Touchable>
        <IconButton
          isPlain
          color="muted"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'daySheet.hideLessons' : 'daySheet.showLessons', {
            name: formatFullName(pupil),
          })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <View className="mx-2 flex-row flex-wrap border-t border-outline py-1">
          {cells.map((cell) => (
            <LessonMark key={cell.lesson.slot.id} {...cell} />
          ))}
        </View>
      )}
    </View>
  );
});
