export { TafsirLibraryScreen as default } from '@/features/tafsir/library-screen';
