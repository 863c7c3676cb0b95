import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimetablePrintButton } from '@/components/reports/printing/TimetablePrintButton';
import {
  ListRow,
  Notice,
  QueryBoundary,
  RowGroup,
  SectionHeader,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useSlots } from '@/hooks/timetable/useSlots';
import type { Member } from '@/services/api/generated';
import { formatLessonTitle, formatSlotTime } from '@/utils/formatting/rolls';

export function TeacherSlotsSection({ teacher }: { teacher: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSlots(teacher.school_id, { teacher_member_id: teacher.id });

  return (
    <>
      <SectionHeader
        title={t(teacher.active ? 'members.slots.title' : 'members.slots.reassignTitle')}
        trailing={<TimetablePrintButton query={query} owner="teacher" />}
      />
      <QueryBoundary isInline query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {(slots) =>
          slots.length === 0 ? (
            <Text color="muted">{t('members.slots.none')}</Text>
          ) : (
            <>
              {!teacher.active && (
                <Notice
                  icon="swap-horizontal"
                  tone="warning"
                  message={t('members.slots.reassignMessage')}
                />
              )}
              <RowGroup>
                {slots.map((slot) => (
                  <ListRow
                    key={slot.id}
                    title={formatLessonTitle(slot)}
                    subtitle={formatSlotTime(slot)}
                    onPress={() =>
                      navigation.navigate('SlotForm', { classId: slot.class_id, slotId: slot.id })
                    }
                  />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryBoundary>
    </>
  );
}
