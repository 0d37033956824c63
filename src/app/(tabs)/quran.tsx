export { QuranIndexScreen as default } from '@/features/quran-index/quran-index-screen';
