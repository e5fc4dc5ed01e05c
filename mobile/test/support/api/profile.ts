export const profileHandlers = [];
