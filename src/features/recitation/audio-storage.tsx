import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NavRow } from '@/components/nav-row';
import { Section } from '@/components/section';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { useLocale } from '@/locales';

import { CACHE_CAP_BYTES, trimCache } from './audio-cache';
import { portionKey, portionsOf, useChosenDownloads } from './chosen-downloads';
import { noteAudioChange } from './downloader';
import { PortionRow } from './portion-row';
import { useAudioUsage } from './use-audio-usage';

export function AudioStorage(): ReactElement {
  const t = useLocale();
  const { storage } = t.recitation;
  const usage = useAudioUsage();
  const portions = portionsOf(useChosenDownloads());
  const size = (bytes?: number): string =>
    bytes === undefined ? t.common.loading : t.common.megabytes(bytes);
  return (
    <Section label={storage.title}>
      <NavRow
        icon="download-outline"
        title={storage.chosen}
        detail={size(usage?.chosenBytes)}
        onPress={() => router.push('/downloads/recitation')}
      />
      {portions.map((portion) => (
        <PortionRow
          key={portionKey(portion)}
          namesReciter
          portion={portion}
          bytes={usage?.bytesOf(portion)}
        />
      ))}
      <Card testID="audio-cache" style={styles.row}>
        <View style={styles.words}>
          <Text>{storage.automatic}</Text>
          <Text variant="small" color="muted">
            {storage.automaticHint(size(usage?.automaticBytes), size(CACHE_CAP_BYTES))}
          </Text>
        </View>
        <IconButton
          kind="danger"
          icon="trash-outline"
          label={storage.clear}
          disabled={!usage?.automaticBytes}
          onPress={() => void trimCache(0).finally(noteAudioChange)}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  words: { flex: 1 },
});
