import type { Step } from '../step';

export const buildStories: Step = () => undefined;
