import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui';
import type { AlertActions } from '@/hooks/alerts/useAlertActions';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { Alert } from '@/services/api/generated';

/** On a narrower window, three full labels do not fit on one line of a card. */
const MIN_FULL_LABEL_WIDTH = 380;

interface AlertActionButtonsProps {
  alerts: Alert[];
  actions: AlertActions;
  /** In a footer, the buttons have their full height and Resolve is the primary action. */
  isInFooter?: boolean;
}

/** Offers each action that would change at least one of alerts. */
export function AlertActionButtons({
  alerts,
  actions,
  isInFooter,
}: AlertActionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const pendingState = actions.getPendingState(alerts);
  const isEmpty = alerts.length === 0;
  const sharedProps = {
    isCompact: !isInFooter || isNarrow,
    isDisabled: isEmpty,
    className: 'grow',
  };

  return (
    <View className="flex-row flex-wrap gap-2">
      {(isEmpty || alerts.some(({ state }) => state === 'open')) && (
        <Button
          {...sharedProps}
          variant="secondary"
          label={t('alerts.actions.acknowledge')}
          isBusy={pendingState === 'acknowledged'}
          onPress={() => actions.acknowledgeAlerts(alerts)}
        />
      )}
      <Button
        {...sharedProps}
        variant="secondary"
        label={t(width < MIN_FULL_LABEL_WIDTH ? 'alerts.actions.note' : 'alerts.actions.addNote')}
        onPress={() => actions.openNoteSheet(alerts)}
      />
      {(isEmpty || alerts.some(({ state }) => state !== 'resolved')) && (
        <Button
          {...sharedProps}
          variant={isInFooter ? 'primary' : 'secondary'}
          label={t('alerts.actions.resolve')}
          isBusy={pendingState === 'resolved'}
          onPress={() => actions.resolveAlerts(alerts)}
        />
      )}
    </View>
  );
}
