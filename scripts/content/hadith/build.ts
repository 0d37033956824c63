import type { Step } from '../step';

export const buildHadith: Step = () => undefined;
