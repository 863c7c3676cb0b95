import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, Touchable } from '@/components/ui';
import type { AlertActions } from '@/hooks/alerts/useAlertActions';
import type { AlertSelection } from '@/hooks/alerts/useAlertSelection';
import { useSchool } from '@/hooks/useMembership';
import type { Alert } from '@/services/api/generated';
import { canActOnAlert } from '@/utils/domain/alerts';
import { formatInstant } from '@/utils/formatting/dates';

import { AlertActionButtons } from './AlertActionButtons';
import { AlertCauseLine } from './AlertCauseLine';
import { AlertStatusBadges } from './AlertStatusBadges';
import { PupilHeading } from './PupilHeading';

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <View className="size-10 items-center justify-center">
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        color={isSelected ? 'accent' : 'muted'}
        size={28}
      />
    </View>
  );
}

interface AlertCardProps {
  alert: Alert;
  actions: AlertActions;
  selection: AlertSelection;
}

export function AlertCard({ alert, actions, selection }: AlertCardProps): ReactElement {
  const navigation = useNavigation();
  const { timezone } = useSchool(alert.school_id);
  const { isSelecting } = selection;
  const isSelected = selection.selectedAlerts.includes(alert);
  const isSelectable = canActOnAlert(alert) && alert.state !== 'resolved';
  const isUnhandled = alert.state === 'open' && !alert.notes?.length;
  const toggleAlert = (): void => selection.toggleAlert(alert);
  const openAlert = (): void => navigation.navigate('AlertDetail', { alertId: alert.id });

  return (
    <Card shape="row" outline={isSelected ? 'primary' : 'default'} className="gap-3">
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        onPress={isSelecting ? toggleAlert : openAlert}
        onLongPress={isSelectable ? toggleAlert : undefined}
        className="gap-3"
      >
        <PupilHeading
          pupil={alert.pupil}
          details={[formatInstant(alert.created_at, timezone)]}
          leading={isSelecting ? <SelectionMark isSelected={isSelected} /> : undefined}
        />
        <AlertCauseLine alert={alert} />
        {!isUnhandled && <AlertStatusBadges alert={alert} />}
      </Touchable>
      {isUnhandled && isSelectable && !isSelecting && (
        <AlertActionButtons alerts={[alert]} actions={actions} />
      )}
    </Card>
  );
}
