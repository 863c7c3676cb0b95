import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Icon, IconCircle, Text } from '@/components/ui';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useSchool } from '@/hooks/useMembership';
import type { Announcement } from '@/services/api/generated';
import { formatInstant } from '@/utils/formatting/dates';
import { formatAudience } from '@/utils/formatting/messages';
import { joinDetails } from '@/utils/formatting/text';

export function AnnouncementRow({ announcement }: { announcement: Announcement }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const navigation = useNavigation();
  const { timezone } = useSchool(announcement.school_id);
  const { id, body, created_at, author_name, delivery, is_unread } = announcement;
  return (
    <Card
      shape="row"
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate('Announcement', { announcementId: id })}
    >
      {!isNarrow && <IconCircle name="megaphone" />}
      <View className="flex-1 items-start gap-0.5">
        {is_unread && <Badge tone="accent" label={t('announcements.unread')} />}
        <Text weight={is_unread ? 'semibold' : 'medium'} numberOfLines={isNarrow ? 3 : 2}>
          {body}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {joinDetails(
            formatInstant(created_at, timezone),
            delivery ? formatAudience(announcement) : author_name,
          )}
        </Text>
      </View>
      <Icon name="chevron-forward" color="muted" size={18} />
    </Card>
  );
}
