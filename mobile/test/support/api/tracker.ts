export const trackerHandlers = [];
