export const settings = {};

export const settingsErrors = {};
