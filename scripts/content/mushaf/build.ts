import type { Step } from '../step';

export const buildPageLayouts: Step = () => undefined;
