export const staffHandlers = [];
