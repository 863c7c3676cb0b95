import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, TimelineItem } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import type { AlertDetail } from '@/services/api/generated';
import { formatInstant } from '@/utils/formatting/dates';
import { joinDetails } from '@/utils/formatting/text';

import { listTimelineEvents } from './timelineEvents';

export function AlertTimeline({ alert }: { alert: AlertDetail }): ReactElement {
  const { timezone } = useSchool(alert.school_id);
  return (
    <View role="list" className="gap-4">
      {listTimelineEvents(alert).map(({ key, time, icon, tone, title, author, details, text }) => (
        <View key={key} accessible role="listitem">
          <TimelineItem
            icon={icon}
            tone={tone}
            title={title}
            captions={[joinDetails(author, formatInstant(time, timezone)), details]}
          >
            {text ? (
              <Text variant="secondary" color="foreground">
                {text}
              </Text>
            ) : null}
          </TimelineItem>
        </View>
      ))}
    </View>
  );
}
