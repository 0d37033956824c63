import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useScheme } from '@/components/appearance';
import { BookmarkInks, type BookmarkColor } from '@/constants/bookmark-colors';

/** The ribbon in a bookmark's colour. Decoration only. */
export function BookmarkMark({ color, size = 20 }: { color: BookmarkColor; size?: number }): ReactElement {
  return <Ionicons aria-hidden name="bookmark" size={size} color={BookmarkInks[useScheme()][color]} />;
}
