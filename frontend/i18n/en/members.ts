export const members = {};

export const membersErrors = {};
