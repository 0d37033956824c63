import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/appearance';
import { IconButton } from '@/components/ui/button';
import { DirectedView } from '@/components/ui/direction';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { CardShadow } from '@/constants/colors';
import { Radius, Size, Space } from '@/constants/tokens';
import { PAGE_COUNT } from '@/lib/quran';
import { useLocale } from '@/locales';

import { pageLabels } from './labels';
import { isInView, useReader, useReaderState } from './reader';

function Preview({ page }: { page: number }): ReactElement {
  const colors = useColors();
  const t = useLocale();
  const { surahs, pages, juz } = pageLabels(t, page, 1);
  return (
    <View style={styles.anchor}>
      <View testID="scrubber-preview" style={[styles.preview, { backgroundColor: colors.text }]}>
        <Text variant="strong" color="page" centered>
          {surahs}
        </Text>
        <Text variant="small" color="page" centered>
          {[pages, juz].join(t.common.separator)}
        </Text>
      </View>
    </View>
  );
}

/** It runs from right to left in both languages, as the pages do. */
export function Scrubber(): ReactElement {
  const t = useLocale();
  const reader = useReader();
  const page = useReaderState((state) => state.page);
  const atStart = useReaderState((state) => isInView(state, 1));
  const atEnd = useReaderState((state) => isInView(state, PAGE_COUNT));
  const [previewed, setPreviewed] = useState<number | null>(null);
  // These icons mirror in Arabic.
  const [leftward, rightward] =
    t.direction === 'rtl'
      ? (['chevron-forward', 'chevron-back'] as const)
      : (['chevron-back', 'chevron-forward'] as const);
  return (
    <DirectedView direction="rtl" style={styles.row}>
      <IconButton
        kind="plain"
        icon={rightward}
        label={t.mushaf.previousPage}
        disabled={atStart}
        onPress={() => reader.turn(-1)}
      />
      <View style={styles.slider}>
        <Slider
          testID="page-scrubber"
          label={t.mushaf.goToPage}
          direction="rtl"
          min={1}
          max={PAGE_COUNT}
          value={page}
          onPreview={setPreviewed}
          onChange={(to) => (Math.abs(to - page) === 1 ? reader.turn(to - page) : reader.jump(to))}
        />
      </View>
      <IconButton
        kind="plain"
        icon={leftward}
        label={t.mushaf.nextPage}
        disabled={atEnd}
        onPress={() => reader.turn(1)}
      />
      {previewed !== null && <Preview page={previewed} />}
    </DirectedView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1 },
  anchor: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: Size.touch + Space.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  preview: {
    minWidth: 180,
    paddingHorizontal: Space.md,
    paddingVertical: Space.sm,
    borderRadius: Radius.card,
    boxShadow: CardShadow,
  },
});
