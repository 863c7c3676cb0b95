import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LessonTimes } from '@/components/rolls/LessonTimes';
import {
  Avatar,
  Badge,
  CompletedState,
  ListRow,
  QueryList,
  SectionHeader,
  SkeletonRows,
  TextLink,
} from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useScreenInfiniteQuery, useScreenQuery } from '@/hooks/useScreenQuery';
import {
  countMissingRollsByTeacher,
  type MissingRoll,
  type TeacherMissingRollCount,
} from '@/services/api/generated';
import {
  countMissingRollsByTeacherQueryKey,
  listMissingRollsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { getFullListOptions, listPageItems, PAGE_SIZE } from '@/services/api/pagination';
import { formatRelativeDate } from '@/utils/formatting/dates';
import { formatLessonTitle, formatTeacherName } from '@/utils/formatting/rolls';

export interface MissingRollFilter {
  school_id: string;
  start_date: string;
}

function NoMissingRolls(): ReactElement {
  const { t } = useTranslation();
  return (
    <CompletedState
      icon="checkmark-done"
      title={t('approvals.missing.emptyTitle')}
      message={t('approvals.missing.emptyMessage')}
    />
  );
}

function DateHeading({ date, today }: { date: string; today: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = usePermissions();
  return (
    <SectionHeader
      title={formatRelativeDate(date, today)}
      trailing={
        can('manageCalendar') && (
          <TextLink
            label={t('approvals.missing.addClosure')}
            onPress={() => navigation.navigate('CalendarPeriodForm', { kind: 'closures', date })}
          />
        )
      }
    />
  );
}

function MissingRollRow({ roll }: { roll: MissingRoll }): ReactElement {
  const navigation = useNavigation();
  const canTakeAnyRoll = usePermissions().can('takeAnyRoll');
  const openRoll = (): void =>
    navigation.navigate('TakeRoll', { slotId: roll.slot_id, date: roll.date });
  return (
    <ListRow
      isOutlined
      title={formatLessonTitle(roll)}
      subtitle={formatTeacherName(roll)}
      leading={<LessonTimes start={roll.start} end={roll.end} />}
      onPress={canTakeAnyRoll ? openRoll : undefined}
    />
  );
}

/** Returns the rolls, with each date before its first roll. */
function insertDateHeadings(rolls: MissingRoll[]): (MissingRoll | string)[] {
  return rolls.flatMap((roll, index) =>
    roll.date === rolls[index - 1]?.date ? [roll] : [roll.date, roll],
  );
}

interface MissingRollsByDayProps {
  filter: MissingRollFilter;
  teacherMemberId?: string;
}

export function MissingRollsByDay({
  filter,
  teacherMemberId,
}: MissingRollsByDayProps): ReactElement {
  const today = useSchoolToday(filter.school_id);
  const query = useScreenInfiniteQuery(
    listMissingRollsInfiniteOptions({
      query: { ...filter, teacher_member_id: teacherMemberId, limit: PAGE_SIZE },
    }),
  );
  return (
    <QueryList
      query={query}
      skeleton={<SkeletonRows isOutlined />}
      data={insertDateHeadings(listPageItems(query.data?.pages))}
      pagination={query}
      getItemType={(item) => typeof item}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.slot_id + item.date)}
      ListEmptyComponent={NoMissingRolls}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <DateHeading date={item} today={today} />
        ) : (
          <MissingRollRow roll={item} />
        )
      }
    />
  );
}

interface MissingRollsByTeacherProps {
  filter: MissingRollFilter;
  onSelectTeacher: (teacher: TeacherMissingRollCount) => void;
}

export function MissingRollsByTeacher({
  filter,
  onSelectTeacher,
}: MissingRollsByTeacherProps): ReactElement {
  const { t } = useTranslation();
  const query = useScreenQuery(
    getFullListOptions(countMissingRollsByTeacher, countMissingRollsByTeacherQueryKey, filter),
  );
  return (
    <QueryList
      query={query}
      skeleton={<SkeletonRows isOutlined />}
      data={query.data}
      keyExtractor={(teacher) => teacher.teacher_member_id}
      ListEmptyComponent={NoMissingRolls}
      renderItem={({ item: teacher }) => {
        const name = teacher.teacher_name ?? t('common.formerMember');
        const countLabel = t('approvals.missing.count', { count: teacher.missing_count });
        return (
          <ListRow
            isOutlined
            title={name}
            leading={<Avatar name={name} />}
            badge={<Badge tone="warning" label={countLabel} />}
            onPress={() => onSelectTeacher(teacher)}
          />
        );
      }}
    />
  );
}
