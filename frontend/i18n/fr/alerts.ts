import type * as english from '../en/alerts';

export const alerts: typeof english.alerts = {};

export const alertsErrors: typeof english.alertsErrors = {};
