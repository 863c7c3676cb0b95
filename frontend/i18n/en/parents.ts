export const parents = {};

export const parentsErrors = {};
