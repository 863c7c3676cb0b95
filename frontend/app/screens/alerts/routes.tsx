export type AlertsParamList = {
  AlertDetail: { alertId: string };
  SchoolAlerts: { schoolId: string };
  FollowUpPriority: { schoolId: string };
  AlertThresholds: undefined;
};

export const alertsScreens = <></>;
