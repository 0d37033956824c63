import type { Strings } from '../en';
import { adhkar } from './adhkar';
import { bookmarks } from './bookmarks';
import { common } from './common';
import { favorites } from './favorites';
import { hadith } from './hadith';
import { home } from './home';
import { media } from './media';
import { more } from './more';
import { mushaf } from './mushaf';
import { player } from './player';
import { prayer } from './prayer';
import { quran } from './quran';
import { quranIndex } from './quran-index';
import { recitation } from './recitation';
import { reminders } from './reminders';
import { search } from './search';
import { storage } from './storage';
import { stories } from './stories';
import { tafsir } from './tafsir';
import { tasbih } from './tasbih';
import { n } from './grammar';

export const strings: Strings = {
  n,
  common,
  player,
  quran,
  adhkar,
  tasbih,
  home,
  favorites,
  quranIndex,
  bookmarks,
  mushaf,
  recitation,
  storage,
  tafsir,
  search,
  hadith,
  stories,
  media,
  prayer,
  reminders,
  more,
};
