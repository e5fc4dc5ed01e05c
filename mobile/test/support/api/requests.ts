export const requestsHandlers = [];
