import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { CaseFooter } from '@/components/cases/timeline/CaseFooter';
import { CaseMenuButton } from '@/components/cases/timeline/CaseMenuButton';
import { CasePlan } from '@/components/cases/timeline/CasePlan';
import { ProgressCard } from '@/components/cases/timeline/ProgressCard';
import { TimelineEvents } from '@/components/cases/timeline/TimelineEvents';
import {
  Notice,
  QueryBoundary,
  ScreenScrollView,
  SkeletonBlock,
  SkeletonRows,
  StackScreen,
} from '@/components/ui';
import { usePupilTimeline } from '@/hooks/cases/usePupilTimeline';
import { useIsServerUnreachable } from '@/hooks/useIsOnline';
import { i18n } from '@/i18n';
import type { Case } from '@/services/api/generated';
import { formatDate } from '@/utils/formatting/dates';
import { formatFullName } from '@/utils/formatting/names';
import { joinDetails } from '@/utils/formatting/text';

const SKELETON = (
  <>
    <SkeletonBlock className="h-60 rounded-card" />
    <SkeletonRows rowCount={5} />
  </>
);

function describeCaseState({ opened_date, closed_date }: Case): string {
  const date = formatDate(closed_date ?? opened_date, 'dayMonth');
  return i18n.t(closed_date ? 'cases.timeline.closedOn' : 'cases.timeline.openedOn', { date });
}

export function PupilTimelineScreen({ route }: ScreenProps<'PupilTimeline'>): ReactElement {
  const { t } = useTranslation();
  const query = usePupilTimeline(route.params.pupilId);
  const { data } = query;
  const isServerUnreachable = useIsServerUnreachable(query.error);

  return (
    <StackScreen
      key={route.params.pupilId}
      title={data ? formatFullName(data.pupil) : t('cases.timeline.title')}
      subtitle={joinDetails(data?.pupil.class_name, data?.case && describeCaseState(data.case))}
      action={data && <CaseMenuButton timeline={data} />}
    >
      <QueryBoundary query={query} skeleton={SKELETON}>
        {(timeline) => (
          <>
            <ScreenScrollView>
              <ProgressCard timeline={timeline} />
              <CasePlan timeline={timeline} />
              {isServerUnreachable && (
                <Notice icon="lock-closed" message={t('cases.timeline.offline')} />
              )}
              <TimelineEvents timeline={timeline} />
            </ScreenScrollView>
            <CaseFooter timeline={timeline} />
          </>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
