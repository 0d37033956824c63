import type { Step } from '../step';

export const buildLectures: Step = () => undefined;
