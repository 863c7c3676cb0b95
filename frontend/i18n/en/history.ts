export const history = {};

export const historyErrors = {};
