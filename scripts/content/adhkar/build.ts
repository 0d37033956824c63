import type { Step } from '../step';

export const buildAdhkar: Step = () => undefined;
