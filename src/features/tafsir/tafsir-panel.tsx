import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { verseLabel } from '@/features/quran/labels';
import type { Verse } from '@/lib/quran';
import { useLocale } from '@/locales';

import { ReadingBody, ReadingControls, useReading } from './reading';

export function TafsirSheet({ verse, onClose }: { verse: Verse; onClose: () => void }): ReactElement {
  const t = useLocale();
  const reading = useReading(verse);
  return (
    <Sheet
      testID="tafsir-panel"
      title={t.tafsir.of(verseLabel(t, reading.verse))}
      onClose={onClose}
      footer={<ReadingControls reading={reading} />}
    >
      <ReadingBody key={reading.verse.id} reading={reading} />
    </Sheet>
  );
}
