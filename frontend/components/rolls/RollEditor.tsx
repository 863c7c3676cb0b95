import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
import { useRollSubmission } from '@/hooks/rolls/useRollSubmission';
import { usePermissions } from '@/hooks/usePermissions';
import { hasErrorCode } from '@/services/api/errors';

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
  const navigation = useNavigation();
  const canViewHistory = usePermissions().can('viewRollHistory');
  const { lesson, refusalMessage } = rollLesson;
  const query = useRoll(rollLesson);
  const roll = query.data;
  const { isSubmitting, submitRoll } = useRollSubmission(lesson);
  const isReadOnly = refusalMessage !== undefined;

  return (
    <>
      <View className="flex-1 overflow-hidden">
        {hasErrorCode(query.error, 'forbidden') ? (
          <EmptyState
            icon="lock-closed"
            tone="muted"
            title={t('errors.forbidden')}
            message={t('rolls.hiddenPupilsMessage')}
          />
        ) : (
          <QueryBoundary query={query} skeleton={<RollSkeleton />}>
            {(data) => <RollPupilList lesson={lesson} roll={data} isReadOnly={isReadOnly} />}
          </QueryBoundary>
        )}
      </View>
      <ScreenFooter>
        {isReadOnly && <Notice icon="lock-closed" tone="warning" message={refusalMessage} />}
        <View className="flex-row gap-2">
          {canViewHistory && roll?.isTaken && (
            <Button
              variant="secondary"
              label={t('rolls.history')}
              onPress={() =>
                navigation.navigate('RollHistory', { slotId: lesson.slot.id, date: lesson.date })
              }
            />
          )}
          <Button
            label={t('rolls.submit')}
            className="flex-1"
            isBusy={isSubmitting}
            isDisabled={isReadOnly || !roll?.pupils.length}
            onPress={() => roll && submitRoll(roll)}
          />
        </View>
      </ScreenFooter>
    </>
  );
}
