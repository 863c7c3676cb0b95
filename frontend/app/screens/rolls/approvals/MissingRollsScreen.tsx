import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { CancelledLessonList } from '@/components/rolls/approvals/CancelledLessonList';
import {
  MissingRollsByDay,
  MissingRollsByTeacher,
} from '@/components/rolls/approvals/MissingRollLists';
import { Chip, ChipRow, ChipTabs, SegmentedTabs, StackScreen } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { TeacherMissingRollCount } from '@/services/api/generated';
import { getWeekStart } from '@/utils/domain/dates';

const VIEWS = ['day', 'teacher', 'notHeld'] as const;
const PERIODS = ['today', 'week', 'term'] as const;

export function MissingRollsScreen({ route }: ScreenProps<'MissingRolls'>): ReactElement {
  const { t } = useTranslation();
  const { schoolId } = route.params;
  const school = useSchool(schoolId);
  const today = useSchoolToday(schoolId);
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('term');
  const [teacher, setTeacher] = useState<TeacherMissingRollCount>();

  const startDates = { today, week: getWeekStart(today), term: school.term_start };
  const filter = { school_id: schoolId, start_date: startDates[period] };
  const teacherName = teacher?.teacher_name ?? t('common.formerMember');

  return (
    <StackScreen title={t('approvals.missing.title')} subtitle={school.name}>
      <View className="gap-2 px-5 pb-2">
        <SegmentedTabs
          options={PERIODS.map((value) => ({
            value,
            label: t(`approvals.missing.period.${value}`),
          }))}
          value={period}
          onChange={setPeriod}
        />
        {teacher ? (
          <ChipRow>
            <Chip
              isSelected
              role="button"
              label={teacherName}
              accessibilityLabel={t('approvals.missing.clearTeacher', { name: teacherName })}
              trailingIcon="close"
              onPress={() => setTeacher(undefined)}
            />
          </ChipRow>
        ) : (
          <ChipTabs
            options={VIEWS.map((value) => ({ value, label: t(`approvals.missing.view.${value}`) }))}
            value={view}
            onChange={setView}
          />
        )}
      </View>
      {(view === 'day' || teacher) && (
        <MissingRollsByDay filter={filter} teacherMemberId={teacher?.teacher_member_id} />
      )}
      {view === 'teacher' && !teacher && (
        <MissingRollsByTeacher filter={filter} onSelectTeacher={setTeacher} />
      )}
      {view === 'notHeld' && <CancelledLessonList filter={filter} />}
    </StackScreen>
  );
}
