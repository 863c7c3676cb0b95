import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { AnnouncementCounts } from '@/components/messages/announcements/AnnouncementCounts';
import {
  Card,
  IconCircle,
  ListRow,
  QueryBoundary,
  RowGroup,
  ScreenScrollView,
  SkeletonCards,
  StackScreen,
  Text,
} from '@/components/ui';
import { useReadMarker } from '@/hooks/messages/useReadMarker';
import { useSchool } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  type AnnouncementDelivery,
  getAnnouncementOptions,
  markAnnouncementRead,
} from '@/services/api/generated';
import { formatInstant } from '@/utils/formatting/dates';
import { formatAudience } from '@/utils/formatting/messages';
import { formatNumber } from '@/utils/formatting/numbers';

/** The server sends no live event for each SMS of an announcement. */
const PROGRESS_INTERVAL_MS = 5000;

function DeliveryRows({ delivery }: { delivery: AnnouncementDelivery }): ReactElement | null {
  const { t } = useTranslation();
  const counts = [
    ['pending', delivery.pending_count],
    ['sent', delivery.sent_count],
    ['delivered', delivery.delivered_count],
    ['notSent', delivery.not_sent_count],
  ] as const;
  const rows = counts
    .filter(([, count]) => count > 0)
    .map(([name, count]) => (
      <ListRow
        key={name}
        title={t(`announcements.counts.${name}`)}
        trailing={
          <Text variant="row" color="muted">
            {formatNumber(count)}
          </Text>
        }
      />
    ));
  return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : null;
}

export function AnnouncementScreen({ route }: ScreenProps<'Announcement'>): ReactElement {
  const { t } = useTranslation();
  const path = { announcement_id: route.params.announcementId };
  const query = useScreenQuery({
    ...getAnnouncementOptions({ path }),
    refetchInterval: ({ state }) =>
      state.data?.delivery?.pending_count ? PROGRESS_INTERVAL_MS : false,
  });
  const { data } = query;
  const school = useSchool(data?.school_id);
  useReadMarker(data?.is_unread ? data.id : undefined, () => markAnnouncementRead({ path }));

  return (
    <StackScreen title={t('announcements.title')} subtitle={data && formatAudience(data)}>
      <QueryBoundary query={query} skeleton={<SkeletonCards cardCount={1} />}>
        {({ author_name, created_at, body, delivery }) => (
          <ScreenScrollView>
            <Card>
              <View className="-mt-3">
                <ListRow
                  title={author_name ?? school.name}
                  subtitle={formatInstant(created_at, school.timezone)}
                  leading={<IconCircle name="megaphone" />}
                />
              </View>
              <Text selectable variant="row" weight="regular">
                {body}
              </Text>
            </Card>
            {delivery && <AnnouncementCounts counts={delivery} />}
            {delivery && <DeliveryRows delivery={delivery} />}
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
