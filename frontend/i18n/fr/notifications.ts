import type * as english from '../en/notifications';

export const notifications: typeof english.notifications = {};

export const notificationsErrors: typeof english.notificationsErrors = {};
