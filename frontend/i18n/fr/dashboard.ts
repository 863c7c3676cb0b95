import type * as english from '../en/dashboard';

export const dashboard: typeof english.dashboard = {};

export const dashboardErrors: typeof english.dashboardErrors = {};
