export { CategoriesScreen as default } from '@/features/adhkar/categories-screen';
