import type { Step } from '../step';

export const buildQuranSearch: Step = () => undefined;
export const buildAdhkarSearch: Step = () => undefined;
export const buildHadithSearch: Step = () => undefined;
