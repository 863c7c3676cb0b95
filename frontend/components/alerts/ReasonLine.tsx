import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Text, type Tone } from '@/components/ui';
import type { Alert } from '@/services/api/generated';
import { describeAlertCause } from '@/utils/alerts';

const KIND_ICONS = { repeated_absence: 'repeat', low_rate: 'trending-down' } as const;

interface ReasonLineProps {
  icon: IconName;
  tone: Tone;
  text: string;
}

export function ReasonLine({ icon, tone, text }: ReasonLineProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} color={tone} size={18} />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}

export function AlertCauseLine({ alert }: { alert: Alert }): ReactElement {
  const riskTone = alert.pupil.risk === 'high' ? 'danger' : 'warning';
  return (
    <ReasonLine
      icon={KIND_ICONS[alert.kind]}
      tone={alert.state === 'resolved' ? 'muted' : riskTone}
      text={describeAlertCause(alert)}
    />
  );
}
