import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LatestAnnouncements } from '@/components/messages/announcements/LatestAnnouncements';
import { NotificationOptInCard } from '@/components/notifications/NotificationOptInCard';
import { ChildCard } from '@/components/reports/parents/ChildCard';
import { ChildCardSkeleton } from '@/components/reports/parents/ChildCardSkeleton';
import { CalendarNotice } from '@/components/schools/calendar/CalendarNotice';
import { EmptyState, QueryBoundary, ScreenScrollView, TabScreen, Text } from '@/components/ui';
import { useChildren } from '@/hooks/reports/parents/useChildren';
import { useIsServerUnreachable } from '@/hooks/useIsOnline';
import { useMembership } from '@/hooks/useMembership';
import { formatLastSync } from '@/utils/formatting/dates';
import { getGreetingName } from '@/utils/formatting/names';

export function ParentHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { display_name, school } = useMembership();
  const query = useChildren();
  const isServerUnreachable = useIsServerUnreachable(query.error);

  return (
    <TabScreen
      title={getGreetingName(display_name)}
      subtitle={t('parents.greeting')}
      action={
        query.data &&
        !isServerUnreachable && (
          <Text variant="caption" className="max-w-28 text-right">
            {formatLastSync(query.dataUpdatedAt)}
          </Text>
        )
      }
    >
      <QueryBoundary query={query} skeleton={<ChildCardSkeleton />}>
        {(children) => (
          <ScreenScrollView>
            <CalendarNotice schoolId={school.id} />
            {children.map((child) => (
              <ChildCard key={child.id} child={child} />
            ))}
            <LatestAnnouncements />
            {children.length > 0 ? (
              <NotificationOptInCard />
            ) : (
              <EmptyState
                icon="people"
                title={t('parents.noChildrenTitle')}
                message={t('parents.noChildrenMessage', { school: school.name })}
                action={{ label: t('common.checkAgain'), icon: 'refresh', onPress: query.refetch }}
              />
            )}
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
