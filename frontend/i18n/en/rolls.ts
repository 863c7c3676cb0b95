export const rolls = {};

export const rollsErrors = {};
