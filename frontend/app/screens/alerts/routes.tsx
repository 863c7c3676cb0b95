import { Stack } from '@/app/navigation/stack';

import { AlertDetailScreen } from './AlertDetailScreen';
import { AlertThresholdsScreen } from './AlertThresholdsScreen';
import { FollowUpPriorityScreen } from './FollowUpPriorityScreen';
import { SchoolAlertsScreen } from './SchoolAlertsScreen';

export type AlertsParamList = {
  AlertDetail: { alertId: string };
  SchoolAlerts: { schoolId: string };
  FollowUpPriority: { schoolId: string };
  AlertThresholds: undefined;
};

export const alertsScreens = (
  <>
    <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
    <Stack.Screen name="SchoolAlerts" component={SchoolAlertsScreen} />
    <Stack.Screen name="FollowUpPriority" component={FollowUpPriorityScreen} />
    <Stack.Screen name="AlertThresholds" component={AlertThresholdsScreen} />
  </>
);
