import type { Strings } from '../en';

export const home: Strings['home'] = { resume: 'تابع من حيث توقفت' };
