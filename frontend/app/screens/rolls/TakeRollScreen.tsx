import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { ReassignedDraftState } from '@/components/rolls/ReassignedDraftState';
import { RollDateButton } from '@/components/rolls/RollDateButton';
import { RollEditor, RollSkeleton } from '@/components/rolls/RollEditor';
import { ForbiddenState, QueryBoundary, StackScreen } from '@/components/ui';
import { useRollLesson } from '@/hooks/rolls/useRollLesson';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { getLessonKey } from '@/utils/domain/rolls';
import { formatLessonTime, formatLessonTitle } from '@/utils/formatting/rolls';

export function TakeRollScreen({ navigation, route }: ScreenProps<'TakeRoll'>): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const isAllowed = usePermissions().can('takeRoll');
  const query = useRollLesson(route.params.slotId, route.params.date);
  const rollLesson = query.data;
  const hasRoster = useOfflineStore(
    ({ rosters }) => rollLesson !== undefined && rollLesson.lesson.slot.class_id in rosters,
  );

  if (!isAllowed || !rollLesson) {
    return (
      <StackScreen title={t('rolls.takeRoll')}>
        {isAllowed ? (
          <QueryBoundary query={query} skeleton={<RollSkeleton />} />
        ) : (
          <ForbiddenState />
        )}
      </StackScreen>
    );
  }

  const { lesson } = rollLesson;
  return (
    <StackScreen
      title={formatLessonTitle(lesson.slot)}
      subtitle={formatLessonTime(lesson, today)}
      action={
        <RollDateButton
          rollLesson={rollLesson}
          onSelect={({ slot, date }) => navigation.setParams({ slotId: slot.id, date })}
        />
      }
    >
      {rollLesson.hasReassignedDraft && !hasRoster ? (
        <ReassignedDraftState lesson={lesson} />
      ) : (
        <RollEditor key={getLessonKey(lesson)} rollLesson={rollLesson} />
      )}
    </StackScreen>
  );
}
