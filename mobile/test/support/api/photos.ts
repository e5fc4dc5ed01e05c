export const photosHandlers = [];
