export const scanErrorMessages = {};
