import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScheme } from '@/components/appearance';
import { goBack } from '@/components/screen';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Size, Space } from '@/constants/tokens';
import { useSettings } from '@/features/settings/store';
import { useLocale } from '@/locales';

import { pageLabels } from './labels';
import { useReader, useReaderState } from './reader';

/** With the bars hidden, a running head takes their place. */
export function TopBar(): ReactElement {
  const t = useLocale();
  const reader = useReader();
  const night = useScheme() === 'dark';
  const bars = useReaderState((state) => state.bars);
  const page = useReaderState((state) => state.page);
  const perLeaf = useReaderState((state) => state.perLeaf);
  const { surahs, pages, juz, quarter } = pageLabels(t, page, perLeaf);
  const details = [pages, juz, quarter].join(t.common.separator);

  if (!bars) {
    return (
      <View style={[styles.bar, styles.head]}>
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.title}>
          {surahs}
        </Text>
        <Text variant="caption" color="muted" testID="page-details" style={styles.details}>
          {details}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-back" label={t.common.back} onPress={goBack} />
      <View style={styles.title}>
        <Text variant="strong" role="heading" numberOfLines={1}>
          {surahs}
        </Text>
        <Text variant="caption" color="muted" testID="page-details" style={styles.details}>
          {details}
        </Text>
      </View>
      <IconButton
        icon={night ? 'sunny-outline' : 'moon-outline'}
        label={night ? t.mushaf.toDay : t.mushaf.toNight}
        onPress={() => useSettings.update({ nightMode: night ? 'off' : 'on' })}
      />
      <IconButton
        icon="options-outline"
        label={t.mushaf.display.title}
        onPress={() => reader.setState({ sheet: { kind: 'display' } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: Space.xs,
    width: '100%',
    maxWidth: Size.content + 4 * Space.xxl,
    paddingHorizontal: Space.sm,
    paddingVertical: Space.xs,
  },
  head: { paddingHorizontal: Space.md, paddingTop: Space.sm },
  title: { flex: 1, paddingStart: Space.xs },
  details: { fontWeight: '400' },
});
