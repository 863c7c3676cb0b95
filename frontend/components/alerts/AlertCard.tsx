import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, Touchable } from '@/components/ui';
import type { AlertActions } from '@/hooks/alerts/useAlertActions';
import type { AlertSelection } from '@/hooks/alerts/useAlertSelection';
import { useSchool } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';
import type { Alert } from '@/services/api/generated';
import type { AlertGroup } from '@/utils/domain/alerts';
import { formatInstant } from '@/utils/formatting/dates';

import { AlertActionButtons } from './AlertActionButtons';
import { AlertCauseLines } from './AlertCauseLines';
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

function isHandled({ state, notes }: Alert): boolean {
  return state !== 'open' || Boolean(notes?.length);
}

interface AlertCardProps {
  alerts: AlertGroup;
  actions: AlertActions;
  selection: AlertSelection;
}

export function AlertCard({ alerts, actions, selection }: AlertCardProps): ReactElement {
  const navigation = useNavigation();
  const [alert] = alerts;
  const { timezone } = useSchool(alert.school_id);
  const { isSelecting } = selection;
  const isSelected = selection.isSelected(alerts);
  const { can } = usePermissions(alert.school_id);
  const isSelectable = can('manageAlerts') && alert.state !== 'resolved';
  const handledAlert = alerts.find(({ notes }) => notes?.length) ?? alerts.find(isHandled);
  const toggleAlerts = (): void => selection.toggleAlerts(alerts);
  const openAlert = (): void => navigation.navigate('AlertDetail', { alertId: alert.id });

  return (
    <Card shape="row" outline={isSelected ? 'primary' : 'default'} className="gap-3">
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        onPress={isSelecting ? toggleAlerts : openAlert}
        onLongPress={isSelectable ? toggleAlerts : undefined}
        className="gap-3"
      >
        <PupilHeading
          pupil={alert.pupil}
          details={[formatInstant(alert.created_at, timezone)]}
          leading={isSelecting ? <SelectionMark isSelected={isSelected} /> : undefined}
        />
        <AlertCauseLines alerts={alerts} />
        {handledAlert && <AlertStatusBadges alert={handledAlert} />}
      </Touchable>
      {!isHandled(alert) && isSelectable && !isSelecting && (
        <AlertActionButtons alerts={alerts} actions={actions} />
      )}
    </Card>
  );
}
