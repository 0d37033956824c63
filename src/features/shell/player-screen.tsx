import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { Space } from '@/constants/tokens';
import { useNowPlaying } from '@/features/player/now-playing';
import { RecitationPlayer } from '@/features/recitation/recitation-player';
import { StreamPlayer } from '@/features/streams/stream-player';
import { useLocale } from '@/locales';

export function PlayerScreen(): ReactElement {
  const t = useLocale();
  const kind = useNowPlaying(({ current }) => current?.owner.kind);
  const toQuran = { label: t.common.tabs.quran, onPress: () => router.dismissTo('/quran') };
  return (
    <Screen dock={false} gutter={Space.lg}>
      {kind === 'recitation' && <RecitationPlayer />}
      {kind === 'stream' && <StreamPlayer />}
      {!kind && <EmptyState icon="headset-outline" {...t.player.idle} action={toQuran} />}
    </Screen>
  );
}
