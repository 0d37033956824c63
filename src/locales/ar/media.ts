import type { Strings } from '../en';

export const media: Strings['media'] = {};
