export const signs = {};
