export { TafsirVerseScreen as default } from '@/features/tafsir/verse-screen';
