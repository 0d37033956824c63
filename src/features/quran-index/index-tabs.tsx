import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chips';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { useBookmarkList } from '@/features/bookmarks/order';
import { useBookmarks } from '@/features/bookmarks/store';
import { useLocale } from '@/locales';

import { TABS, type Tab } from './rows';

function BookmarkSorting(): ReactNode {
  const t = useLocale().bookmarks;
  const order = useBookmarkList((list) => list.order);
  const count = useBookmarks((all) => Object.keys(all).length);
  if (count < 2) return null;
  return (
    <View style={styles.sorting}>
      <Text variant="small" color="muted">
        {t.count(count)}
      </Text>
      <Button
        kind="plain"
        icon="swap-vertical"
        label={t.orders[order]}
        accessibilityHint={t.changeOrder}
        onPress={() => useBookmarkList.update({ order: order === 'date' ? 'mushaf' : 'date' })}
        style={styles.order}
      />
    </View>
  );
}

/** The four tabs, which share the width, and what the chosen one adds above its rows. */
export function IndexTabs({ tab, onChange }: { tab: Tab; onChange: (tab: Tab) => void }): ReactElement {
  const t = useLocale().quranIndex;
  return (
    <View>
      <View role="radiogroup" aria-label={t.browseBy} style={styles.tabs}>
        {TABS.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t.tabs[name]}
            active={name === tab}
            onPress={() => onChange(name)}
            style={styles.tab}
          />
        ))}
      </View>
      {tab === 'bookmarks' && <BookmarkSorting />}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.sm },
  tab: { flexGrow: 1, paddingHorizontal: Space.sm },
  sorting: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: Space.xs,
    marginBottom: -Space.sm - Space.xs,
    paddingStart: Space.xs,
  },
  order: { paddingHorizontal: Space.xs },
});
