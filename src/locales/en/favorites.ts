export const favorites = {
  title: 'Favourites',
  groups: { dhikr: 'Supplications', hadith: 'Hadiths', story: 'Stories', bookmark: 'Bookmarked verses' },
  hadith: (number: number): string => `Sahih al-Bukhari ${number}`,
  remove: (name: string): string => `Remove from favourites: ${name}`,
  removed: 'Removed from favourites',
  empty: {
    title: 'No favourites yet',
    hint: 'Tap the heart on a supplication, hadith or story. Bookmarked verses appear here too.',
  },
  browse: 'Browse adhkar',
};
