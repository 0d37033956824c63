import type { Strings } from '../en';

export const search: Strings['search'] = {};
