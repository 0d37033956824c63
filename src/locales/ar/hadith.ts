import type { Strings } from '../en';
import { n } from './grammar';

export const hadith: Strings['hadith'] = {
  title: 'الحديث',
  collection: 'صحيح البخاري',
  reference: (number) => `صحيح البخاري ${n(number)}`,
  number: (number) => `الحديث ${n(number)}`,
  span: (first, last) => `الأحاديث ${n(first)}–${n(last)}`,
  placeInBook: (book, place) => `الكتاب ${n(book)}، الحديث ${n(place)}`,
  chapter: () => 'باب',
  narrator: 'الراوي',
  find: 'رقم الحديث أو اسم الكتاب',
  findChapter: 'ابحث عن باب',
  searchText: 'البحث في نصوص الأحاديث',
  allBooks: 'كل الكتب',
  previous: 'السابق',
  next: 'التالي',
  noSuchNumber: 'لا يوجد حديث بهذا الرقم',
  noSuchHadith: 'هذا الرابط لا يشير إلى حديث في صحيح البخاري.',
  noSuchBook: 'كتب صحيح البخاري مرقّمة من ١ إلى ٩٧.',
};
