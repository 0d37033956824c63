import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { ListScreen } from '@/components/screen';
import { Space } from '@/constants/tokens';
import { BookmarkRow } from '@/features/bookmarks/bookmark-row';
import { BookmarkSheet } from '@/features/bookmarks/bookmark-sheet';
import { useBookmarkedVerses } from '@/features/bookmarks/order';
import type { Verse } from '@/lib/quran';
import { useLocale } from '@/locales';

import { QuranContinueCard } from './continue-card';
import { IndexTabs } from './index-tabs';
import { JumpField } from './jump-field';
import { PageGrid } from './page-grid';
import { JuzRow, QuarterRow, SurahRow } from './part-rows';
import { RecentPlaces } from './recent-places';
import { juzRows, PAGE_ROWS, rowKey, SURAH_ROWS, type Row, type Tab } from './rows';

/** Rows that fill a screen. A row of the page tab is a whole juz. */
const BATCH: Record<Tab, number> = { surah: 10, juz: 7, page: 3, bookmarks: 6 };

function useRows(tab: Tab | null, openJuz: number[]): Row[] {
  const bookmarked = useBookmarkedVerses(tab === 'bookmarks');
  if (tab === 'surah') return SURAH_ROWS;
  if (tab === 'juz') return juzRows(openJuz);
  if (tab === 'page') return PAGE_ROWS;
  return bookmarked.map((verse) => ({ kind: 'bookmark', verse }));
}

export function QuranIndexScreen(): ReactElement {
  const t = useLocale();
  const [tab, setTab] = useState<Tab>('surah');
  const [jumping, setJumping] = useState(false);
  const [openJuz, setOpenJuz] = useState<number[]>([]);
  const [editing, setEditing] = useState<Verse | null>(null);

  const shown = jumping ? null : tab;
  const rows = useRows(shown, openJuz);

  const toggleJuz = (juz: number): void =>
    setOpenJuz((open) => (open.includes(juz) ? open.filter((other) => other !== juz) : [...open, juz]));

  const renderItem = ({ item: row }: { item: Row }): ReactElement => {
    switch (row.kind) {
      case 'surah':
        return <SurahRow number={row.number} />;
      case 'juz':
        return <JuzRow number={row.number} open={openJuz.includes(row.number)} onToggle={toggleJuz} />;
      case 'quarter':
        return <QuarterRow number={row.number} />;
      case 'pages':
        return <PageGrid juz={row.number} />;
      case 'bookmark':
        return <BookmarkRow verse={row.verse} onEdit={setEditing} />;
    }
  };

  return (
    <>
      <ListScreen
        // A list estimates rows from those it has measured, so one shared by the tabs jumps while it scrolls.
        key={tab}
        tab
        testID="quran-index"
        title={t.common.tabs.quran}
        header={
          <>
            <JumpField alone={jumping} onActiveChange={setJumping} />
            {!jumping && (
              <>
                <View style={styles.places}>
                  <QuranContinueCard />
                  <RecentPlaces />
                </View>
                <IndexTabs tab={tab} onChange={setTab} />
              </>
            )}
          </>
        }
        list={{
          testID: 'index-list',
          data: rows,
          renderItem,
          keyExtractor: rowKey,
          initialNumToRender: BATCH[tab],
          maxToRenderPerBatch: BATCH[tab],
          windowSize: 5,
          ListEmptyComponent:
            shown === 'bookmarks' ? <EmptyState icon="bookmark-outline" {...t.bookmarks.empty} /> : undefined,
        }}
      />
      {editing && <BookmarkSheet verse={editing} onClose={() => setEditing(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ places: { gap: Space.sm } });
