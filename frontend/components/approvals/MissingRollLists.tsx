import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Badge,
  EmptyState,
  ListRow,
  QueryBoundary,
  ScreenList,
  SectionHeader,
  SkeletonRows,
  Text,
} from '@/components/ui';
import {
  type MissingRollFilter,
  useMissingRollCounts,
  useMissingRolls,
} from '@/hooks/approvals/useMissingRolls';
import { useMembership } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { MissingRoll, TeacherMissingRollCount } from '@/services/api/generated';
import { formatRelativeDate } from '@/utils/formatDates';

function NoMissingRolls(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title={t('approvals.missing.emptyTitle')}
      message={t('approvals.missing.emptyMessage')}
    />
  );
}

function MissingRollRow({ roll }: { roll: MissingRoll }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useMembership().role === 'admin';
  const openRoll = (): void =>
    navigation.navigate('TakeRoll', { slotId: roll.slot_id, date: roll.date });
  return (
    <ListRow
      isOutlined
      title={`${roll.class_name} · ${roll.subject}`}
      subtitle={roll.teacher_name ?? t('common.formerMember')}
      leading={
        <View className="min-w-12">
          <Text weight="semibold">{roll.start}</Text>
          <Text variant="caption">{roll.end}</Text>
        </View>
      }
      onPress={isAdmin ? openRoll : undefined}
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
  const query = useMissingRolls(filter, teacherMemberId);
  return (
    <QueryBoundary query={query} skeleton={<SkeletonRows />}>
      {({ pages }) => (
        <ScreenList
          data={insertDateHeadings(pages.flatMap((page) => page.items))}
          pagination={query}
          getItemType={(item) => typeof item}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.slot_id + item.date)}
          ListEmptyComponent={NoMissingRolls}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <SectionHeader title={formatRelativeDate(item, today)} />
            ) : (
              <MissingRollRow roll={item} />
            )
          }
        />
      )}
    </QueryBoundary>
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
  const query = useMissingRollCounts(filter);
  return (
    <QueryBoundary query={query} skeleton={<SkeletonRows />}>
      {(teachers) => (
        <ScreenList
          data={teachers}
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
                trailing={<Badge tone="warning" label={countLabel} />}
                onPress={() => onSelectTeacher(teacher)}
              />
            );
          }}
        />
      )}
    </QueryBoundary>
  );
}
