import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Sheet } from '@/components/ui/sheet';
import { BookmarkSheet } from '@/features/bookmarks/bookmark-sheet';
import { ReciterSheet } from '@/features/recitation/reciter-sheet';
import { RepeatSheet } from '@/features/recitation/repeat-sheet';
import { TafsirSheet } from '@/features/tafsir/tafsir-panel';
import { useLocale } from '@/locales';

import { DisplaySheet } from './display-sheet';
import { PageStorage } from './page-storage';
import { useReader, useReaderState, type ReaderSheet } from './reader';
import { VerseSheet } from './verse-sheet';

/** iOS refuses to present a modal while the last one is still fading out. */
const IOS_DISMISSAL_MS = 400;

export function ReaderSheets(): ReactNode {
  const t = useLocale();
  const reader = useReader();
  const sheet = useReaderState((state) => state.sheet);
  const marked = useReaderState((state) => state.marked);
  const close = (): void => reader.setState({ sheet: null });
  const unmark = (): void => reader.setState({ sheet: null, marked: null });
  const replace = (next: ReaderSheet): void => {
    if (Platform.OS !== 'ios') return reader.setState({ sheet: next });
    close();
    setTimeout(() => reader.setState({ sheet: next }), IOS_DISMISSAL_MS);
  };

  switch (sheet?.kind) {
    case undefined:
      return null;
    case 'verse':
      return marked && <VerseSheet range={marked} onOpen={replace} onClose={unmark} />;
    case 'bookmark':
      return <BookmarkSheet verse={sheet.verse} onClose={unmark} />;
    case 'tafsir':
      return <TafsirSheet verse={sheet.verse} onClose={unmark} />;
    case 'repeat':
      return <RepeatSheet range={sheet.range} onClose={unmark} />;
    case 'reciter':
      return <ReciterSheet onClose={close} />;
    case 'display':
      return <DisplaySheet onDownload={() => replace({ kind: 'download' })} onClose={close} />;
    case 'download':
      return (
        <Sheet title={t.mushaf.download.prompt} onClose={close}>
          <PageStorage />
        </Sheet>
      );
  }
}
