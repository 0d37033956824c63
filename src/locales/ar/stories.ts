import type { Strings } from '../en';
import { count } from './grammar';

export const stories: Strings['stories'] = {
  title: 'قصص الأنبياء',
  subtitle: 'كما وردت في القرآن الكريم',
  size: (passages, verses) =>
    `${count(passages, { one: 'موضع واحد', two: 'موضعان', few: 'مواضع', other: 'موضعًا' })}، ${verses}`,
  peace: 'عليه السلام',
  peaceAndBlessings: 'صلى الله عليه وسلم',
  openInMushaf: 'فتح في المصحف',
  all: 'كل القصص',
  noSuchStory: 'هذا الرابط لا يشير إلى قصة.',
};
