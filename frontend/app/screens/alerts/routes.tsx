import { Stack } from '@/app/navigation/stack';

import { AlertDetailScreen } from './AlertDetailScreen';
import { AlertThresholdsScreen } from './AlertThresholdsScreen';
import { SchoolAlertsScreen } from './SchoolAlertsScreen';

export type AlertsParamList = {
  AlertDetail: { alertId: string };
  SchoolAlerts: { schoolId: string };
  AlertThresholds: undefined;
};

export const alertsScreens = (
  <>
    <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
    <Stack.Screen name="SchoolAlerts" component={SchoolAlertsScreen} />
    <Stack.Screen name="AlertThresholds" component={AlertThresholdsScreen} />
  </>
);
