import type { Strings } from '../en';

export const bookmarks: Strings['bookmarks'] = {};
