import type { Strings } from '../en';

export const storage: Strings['storage'] = { title: 'التنزيلات والتخزين' };
