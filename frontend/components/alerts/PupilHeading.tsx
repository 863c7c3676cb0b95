import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, RiskBadge, Text } from '@/components/ui';
import type { AlertPupil } from '@/services/api/generated';
import { formatFullName } from '@/utils/formatting/names';
import { joinDetails } from '@/utils/formatting/text';

interface PupilHeadingProps {
  pupil: AlertPupil;
  /** Shown after the class name. */
  details: string[];
  /** Replaces the avatar. */
  leading?: ReactNode;
}

export function PupilHeading({ pupil, details, leading }: PupilHeadingProps): ReactElement {
  const name = formatFullName(pupil);
  return (
    <View className="flex-row items-start gap-3">
      {leading ?? <Avatar name={name} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="row" className="max-w-full">
            {name}
          </Text>
          <RiskBadge risk={pupil.risk} />
        </View>
        <Text variant="secondary">{joinDetails(pupil.class_name, ...details)}</Text>
      </View>
    </View>
  );
}
