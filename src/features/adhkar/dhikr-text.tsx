import type { ReactElement } from 'react';

import { ArabicText, EnglishText } from '@/components/ui/text';
import { useShowTranslation } from '@/features/settings/store';

import type { Dhikr } from './queries';

/** The Arabic, and its translation if the user wants one. */
export function DhikrText({ dhikr }: { dhikr: Dhikr }): ReactElement {
  const translated = useShowTranslation();
  return (
    <>
      <ArabicText script={dhikr.quranic ? 'quran' : 'naskh'}>{dhikr.text}</ArabicText>
      {translated && dhikr.translation ? <EnglishText>{dhikr.translation}</EnglishText> : null}
    </>
  );
}
