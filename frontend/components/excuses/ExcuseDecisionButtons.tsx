import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { useExcuseDecision } from '@/hooks/excuses/useExcuseDecision';
import type { ExcuseSummary } from '@/services/api/generated';

const BUTTONS_BY_STATE = {
  pending: [
    { decision: 'declined', labelKey: 'excuses.decline', variant: 'secondary' },
    { decision: 'accepted', labelKey: 'excuses.accept', variant: 'primary' },
  ],
  accepted: [{ decision: 'declined', labelKey: 'excuses.undo', variant: 'text' }],
  declined: [{ decision: 'accepted', labelKey: 'excuses.acceptAgain', variant: 'text' }],
} as const;

/** For an admin, or a supervisor of the pupil's class. */
export function ExcuseDecisionButtons({ excuse }: { excuse: ExcuseSummary }): ReactElement {
  const { t } = useTranslation();
  const { decideExcuse, getPendingDecision } = useExcuseDecision();
  const pendingDecision = getPendingDecision(excuse);
  return (
    <View className="flex-row gap-2">
      {BUTTONS_BY_STATE[excuse.state]?.map(({ decision, labelKey, variant }) => (
        <Button
          key={labelKey}
          isCompact
          className="flex-1"
          label={t(labelKey)}
          variant={variant}
          isBusy={pendingDecision === decision}
          isDisabled={pendingDecision !== undefined && pendingDecision !== decision}
          onPress={() => decideExcuse(excuse, decision)}
        />
      ))}
    </View>
  );
}
