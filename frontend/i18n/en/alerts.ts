export const alerts = {};

export const alertsErrors = {};
