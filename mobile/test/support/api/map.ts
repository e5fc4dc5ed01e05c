export const mapHandlers = [];
