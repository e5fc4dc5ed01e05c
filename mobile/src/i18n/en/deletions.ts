export const deletions = {};
