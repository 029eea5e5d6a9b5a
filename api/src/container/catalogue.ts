export const catalogueParts = {};
