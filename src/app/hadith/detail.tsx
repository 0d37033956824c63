import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HadithScreen } from '@/features/hadith/hadith-screen';

export default function Route(): ReactElement {
  const { id } = useLocalSearchParams();
  return <HadithScreen id={typeof id === 'string' ? id : ''} />;
}
