import type { Strings } from '../en';

export const adhkar: Strings['adhkar'] = {};
