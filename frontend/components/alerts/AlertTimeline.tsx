import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconCircle, Text } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import type { AlertDetail } from '@/services/api/generated';
import { formatInstant } from '@/utils/formatDates';
import { joinDetails } from '@/utils/formatRolls';

import { listTimelineEvents } from './timelineEvents';

export function AlertTimeline({ alert }: { alert: AlertDetail }): ReactElement {
  const { timezone } = useSchool(alert.school_id);
  return (
    <View role="list" className="gap-4">
      {listTimelineEvents(alert).map(({ key, time, icon, tone, title, author, details, text }) => (
        <View key={key} accessible role="listitem" className="flex-row gap-3">
          <IconCircle name={icon} tone={tone} size={36} />
          <View className="flex-1">
            <Text weight="semibold">{title}</Text>
            <Text variant="caption">{joinDetails(formatInstant(time, timezone), author)}</Text>
            {details ? <Text variant="caption">{details}</Text> : null}
            {text ? (
              <View className="mt-2 rounded-input bg-control px-3 py-2.5">
                <Text variant="secondary" color="foreground">
                  {text}
                </Text>
              </View>
            ) : null}
          </View>
        </View>
      ))}
    </View>
  );
}
