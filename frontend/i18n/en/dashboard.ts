export const dashboard = {};

export const dashboardErrors = {};
