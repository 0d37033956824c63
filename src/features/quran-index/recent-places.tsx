import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/appearance';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Radius, Size, Space } from '@/constants/tokens';
import { surahName } from '@/features/quran/labels';
import { openPage } from '@/features/quran/links';
import { usePlaces } from '@/features/quran/places';
import { verseByKey } from '@/lib/quran';
import { useLocale } from '@/locales';

/** The places read before the one on the continue card. */
export function RecentPlaces(): ReactNode {
  const colors = useColors();
  const t = useLocale();
  const earlier = usePlaces(({ places }) => places).slice(1);
  if (earlier.length === 0) return null;
  return (
    <View role="group" aria-label={t.quranIndex.recent} style={styles.row}>
      {earlier.map((place) => {
        const { surah, page } = verseByKey(place.verse);
        return (
          <Touchable
            key={place.verse}
            testID={`recent-page-${page}`}
            label={`${surahName(t, surah)}, ${t.quran.page(page)}`}
            onPress={() => openPage(page)}
            style={[styles.place, { borderColor: colors.divider }]}
          >
            <Text variant="caption" centered numberOfLines={1}>
              {surahName(t, surah)}
            </Text>
            <Text variant="caption" color="muted" centered>
              {t.quran.page(page)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: Space.sm },
  place: {
    flex: 1,
    justifyContent: 'center',
    minHeight: Size.touch + Space.xs,
    padding: Space.xs,
    borderRadius: Radius.badge,
    borderWidth: 1,
  },
});
