export { FavoritesScreen as default } from '@/features/favorites-list/favorites-screen';
