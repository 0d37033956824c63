import type { Strings } from '../en';

export const quranIndex: Strings['quranIndex'] = {
  // A middle dot beside Arabic digits reads as a zero.
  separator: '، ',
  continueReading: 'متابعة القراءة',
  startReading: 'ابدأ القراءة',
};
