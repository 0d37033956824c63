import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '@/components/appearance';
import { SectionLabel } from '@/components/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Radius, Size, Space } from '@/constants/tokens';
import { rangeLabel } from '@/features/quran/labels';
import { openPage } from '@/features/quran/links';
import { partRange } from '@/lib/quran';
import { useLocale } from '@/locales';

import { pagesOfJuz } from './rows';
import { useAtPosition } from './use-at-position';

function PageCell({ page, current, wide }: { page: number; current: boolean; wide: boolean }): ReactElement {
  const colors = useColors();
  const t = useLocale();
  const look = current
    ? { backgroundColor: colors.currentRow, borderColor: colors.gold }
    : { backgroundColor: colors.card, borderColor: colors.card };
  return (
    <Touchable
      testID={`index-page-${page}`}
      label={t.quran.page(page)}
      onPress={() => openPage(page)}
      style={wide ? styles.tenth : styles.fifth}
    >
      <Text centered color={current ? 'accent' : 'text'} style={[styles.cell, look]}>
        {t.n(page)}
      </Text>
    </Touchable>
  );
}

/** The pages of one juz. Most have twenty, which fill rows of five or ten. */
export function PageGrid({ juz }: { juz: number }): ReactElement {
  const t = useLocale();
  const wide = useWindowDimensions().width >= Size.sheet;
  const pages = pagesOfJuz(juz);
  const current = useAtPosition(({ page }) => (pages.includes(page) ? page : null));
  return (
    <View testID={`index-pages-${juz}`} style={styles.block}>
      <View style={styles.heading}>
        <SectionLabel>{t.quran.juz(juz)}</SectionLabel>
        <Text variant="small" color="muted">
          {rangeLabel(t, partRange('juz', juz))}
        </Text>
      </View>
      <View style={styles.grid}>
        {pages.map((page) => (
          <PageCell key={page} page={page} current={page === current} wide={wide} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: Space.xs, paddingBottom: Space.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -Space.xs },
  // A little under a whole share, so that rounding to pixels never pushes the last cell to the next row.
  fifth: { width: '19.98%', padding: Space.xs },
  tenth: { width: '9.99%', padding: Space.xs },
  cell: {
    paddingVertical: Space.sm + Space.xxs,
    borderRadius: Radius.badge,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
