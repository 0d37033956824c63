import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StoryScreen } from '@/features/stories/story-screen';

export default function Route(): ReactElement {
  const { id } = useLocalSearchParams();
  return <StoryScreen id={typeof id === 'string' ? id : ''} />;
}
