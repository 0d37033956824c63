import type { Step } from '../step';

export const buildCities: Step = () => undefined;
