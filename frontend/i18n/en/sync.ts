export const sync = {};

export const syncErrors = {};
