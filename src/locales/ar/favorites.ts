import type { Strings } from '../en';

export const favorites: Strings['favorites'] = {};
