export const offersHandlers = [];
