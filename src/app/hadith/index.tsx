export { BooksScreen as default } from '@/features/hadith/books-screen';
