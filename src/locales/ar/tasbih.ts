import type { Strings } from '../en';

export const tasbih: Strings['tasbih'] = {};
