import type { Strings } from '../en';

export const stories: Strings['stories'] = {};
