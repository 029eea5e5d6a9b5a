export const importParts = {};
