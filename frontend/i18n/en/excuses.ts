export const excuses = {};

export const excusesErrors = {};
