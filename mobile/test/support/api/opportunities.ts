export const opportunitiesHandlers = [];
