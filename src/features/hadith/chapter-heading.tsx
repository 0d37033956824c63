import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import { ArabicText, Text } from '@/components/ui/text';
import { useLocale } from '@/locales';

import { chapterTitle } from './labels';
import type { ChapterHadith } from './queries';

/** Arabic chapter titles are vowelled, so they need the Naskh face and its line height. */
export function ChapterHeading({ hadith, ...rest }: TextProps & { hadith: ChapterHadith }): ReactElement {
  const t = useLocale();
  const props = { ...rest, role: 'heading', color: 'muted', children: chapterTitle(t, hadith) } as const;
  return t.language === 'ar' ? <ArabicText size={18} {...props} /> : <Text variant="label" {...props} />;
}
