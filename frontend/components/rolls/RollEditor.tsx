import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import {
  Button,
  EmptyState,
  Notice,
  QueryBoundary,
  ScreenFooter,
  SkeletonBlock,
  SkeletonMetrics,
  SkeletonRows,
} from '@/components/ui';
import { useRoll } from '@/hooks/rolls/useRoll';
import type { RollLesson } from '@/hooks/rolls/useRollLesson';
import { hasErrorCode } from '@/services/api/errors';
import type { EditableRoll } from '@/utils/domain/editableRoll';

import { GroupPicker } from './GroupPicker';
import { CancelledLessonState, PendingLessonState } from './LessonStates';
import { RollButtons } from './RollButtons';
import { RollPupilList } from './RollPupilList';

export function RollSkeleton(): ReactElement {
  return (
    <>
      <SkeletonMetrics />
      <SkeletonBlock className="h-12 rounded-input" />
      <SkeletonRows isOutlined />
    </>
  );
}

export function RollEditor({ rollLesson }: { rollLesson: RollLesson }): ReactElement {
  const { t } = useTranslation();
  const { lesson, refusalMessage } = rollLesson;
  const query = useRoll(rollLesson);
  const roll = query.data;
  const isReadOnly = refusalMessage !== undefined;
  const [isEditingGroup, setIsEditingGroup] = useState<boolean>();
  const showsPicker = isEditingGroup ?? roll?.unsavedSubmission?.state !== 'pending_approval';
  const hasPupilList = !roll?.cancellation && !roll?.isAwaitingApproval;

  if (roll?.groupCandidates && hasPupilList && !isReadOnly && showsPicker) {
    return (
      <GroupPicker
        rollLesson={rollLesson}
        roll={roll}
        candidates={roll.groupCandidates}
        onContinue={() => setIsEditingGroup(false)}
      />
    );
  }

  function renderRoll(data: EditableRoll): ReactElement {
    if (data.cancellation) {
      return (
        <CancelledLessonState
          key={data.cancellation.id}
          rollLesson={rollLesson}
          cancellation={data.cancellation}
          submission={data.unsavedSubmission}
        />
      );
    }
    if (data.isAwaitingApproval) return <PendingLessonState lesson={lesson} />;
    return (
      <RollPupilList
        rollLesson={rollLesson}
        roll={data}
        onEditGroup={() => setIsEditingGroup(true)}
      />
    );
  }

  return (
    <>
      <View className="flex-1 overflow-hidden">
        {hasErrorCode(query.error, 'forbidden') ? (
          <ScrollView>
            <EmptyState
              icon="lock-closed"
              tone="muted"
              title={t('errors.forbidden')}
              message={t('rolls.hiddenPupilsMessage')}
            />
          </ScrollView>
        ) : (
          <QueryBoundary query={query} skeleton={<RollSkeleton />}>
            {renderRoll}
          </QueryBoundary>
        )}
      </View>
      {hasPupilList && (
        <ScreenFooter>
          {isReadOnly && <Notice icon="lock-closed" tone="warning" message={refusalMessage} />}
          {roll ? (
            <RollButtons rollLesson={rollLesson} roll={roll} />
          ) : (
            <Button isDisabled label={t('rolls.submit')} onPress={query.refetch} />
          )}
        </ScreenFooter>
      )}
    </>
  );
}
