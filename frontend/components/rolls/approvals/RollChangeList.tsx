import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, Text } from '@/components/ui';
import type { RollChange } from '@/services/api/generated';
import { formatRegisterName } from '@/utils/formatting/names';

const STATUS_TONES = {
  present: 'success',
  absent: 'danger',
  late: 'warning',
  unmarked: 'muted',
} as const;

function RollChangeRow({ change }: { change: RollChange }): ReactElement {
  const { t } = useTranslation();
  const name = formatRegisterName(change);
  const status = t(`rolls.status.${change.gender}.${change.status ?? 'unmarked'}`);
  const previousStatus =
    change.previous_status && t(`rolls.status.${change.gender}.${change.previous_status}`);
  return (
    <View
      accessible
      role="listitem"
      aria-label={
        previousStatus ? t('approvals.statusChange', { name, previousStatus, status }) : undefined
      }
      className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1"
    >
      <Text weight="medium" className="shrink">
        {name}
      </Text>
      <View className="ml-auto flex-row items-center gap-1.5">
        {previousStatus ? (
          <>
            <Text variant="caption">{previousStatus}</Text>
            <Icon name="arrow-forward" color="muted" size={14} />
          </>
        ) : null}
        <Badge tone={STATUS_TONES[change.status ?? 'unmarked']} label={status} />
      </View>
    </View>
  );
}

export function RollChangeList({ changes }: { changes: RollChange[] }): ReactElement {
  return (
    <View role="list" className="gap-2">
      {changes.map((change) => (
        <RollChangeRow key={change.pupil_id} change={change} />
      ))}
    </View>
  );
}
