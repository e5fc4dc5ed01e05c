export const questionnairesHandlers = [];
