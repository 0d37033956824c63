export const home = { resume: 'Continue' };
