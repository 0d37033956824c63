import type { Strings } from '../en';

export const prayer: Strings['prayer'] = {};
