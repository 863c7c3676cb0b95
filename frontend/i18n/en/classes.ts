export const classes = {};

export const classesErrors = {};
