export type AlertsParamList = {
  AlertDetail: { alertId: string };
  FollowUpPriority: { schoolId: string };
  AlertThresholds: undefined;
};

export const alertsScreens = <></>;
