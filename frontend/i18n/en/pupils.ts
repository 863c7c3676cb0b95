export const pupils = {};

export const pupilsErrors = {};
