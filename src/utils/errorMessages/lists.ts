export const listErrorMessages = {};
