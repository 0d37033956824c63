import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BookScreen } from '@/features/hadith/book-screen';

export default function Route(): ReactElement {
  const { number } = useLocalSearchParams();
  return <BookScreen number={typeof number === 'string' ? number : ''} />;
}
