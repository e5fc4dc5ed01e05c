export const newRequest = {};
