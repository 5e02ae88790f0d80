export const anchor = {};
