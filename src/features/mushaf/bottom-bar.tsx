import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '@/components/appearance';
import { Button, IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Radius, Size, Space } from '@/constants/tokens';
import { useNowPlaying } from '@/features/player/now-playing';
import { PlayButton } from '@/features/player/play-button';
import { verseLabel } from '@/features/quran/labels';
import { stopRecitation } from '@/features/recitation/controls';
import { useReciter } from '@/features/recitation/preferences';
import { useRecitation } from '@/features/recitation/state';
import { partRange, type Verse } from '@/lib/quran';
import { useLocale } from '@/locales';

import { isInView, useReader, useReaderState } from './reader';
import { Scrubber } from './scrubber';

/** From this width the scrubber and the player share a row. */
const ONE_ROW_FROM = 640;

/** The verse at the playhead, while it is on a page out of view. */
function useStrayedFrom(): Verse | null {
  const page = useReaderState((state) => state.page);
  const perLeaf = useReaderState((state) => state.perLeaf);
  return useRecitation(({ verse }) => (verse && !isInView({ page, perLeaf }, verse.page) ? verse : null));
}

/** The reciter when idle; otherwise the verse with its place in the drill or its error, or the way back to it. */
function Status(): ReactElement {
  const t = useLocale();
  const reader = useReader();
  const reciter = useReciter().name[t.language];
  const sound = useNowPlaying(({ current }) => (current?.owner.kind === 'recitation' ? current : null));
  const strayed = useStrayedFrom();
  const failed = sound?.status === 'failed';

  const idle = { title: reciter, detail: t.mushaf.changeReciter };
  const detail = sound?.status === 'buffering' ? t.player.buffering : sound?.subtitle;
  const { title, detail: second } = !sound
    ? idle
    : strayed && !failed
      ? { title: t.mushaf.backToRecitation, detail: sound.title }
      : { title: sound.title, detail };
  const press = (): void => {
    if (!sound) reader.setState({ sheet: { kind: 'reciter' } });
    else if (strayed) reader.showRecitation();
    else router.navigate('/player');
  };
  return (
    <Touchable testID="reader-status" label={`${title}, ${second}`} onPress={press} style={styles.status}>
      <Text variant="label" color={strayed ? 'accent' : 'text'} numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" color={failed ? 'danger' : 'muted'} numberOfLines={failed ? 3 : 1}>
        {second}
      </Text>
    </Touchable>
  );
}

function Player(): ReactElement {
  const colors = useColors();
  const t = useLocale();
  const reader = useReader();
  const status = useRecitation((state) => state.status);
  const openRepeat = (): void => {
    const { marked, page } = reader.getState();
    const range = marked ?? useRecitation.getState().drill ?? partRange('page', page);
    reader.setState({ sheet: { kind: 'repeat', range } });
  };
  return (
    <View style={[styles.player, { backgroundColor: colors.selected }]}>
      <PlayButton
        testID="play-toggle"
        status={status === 'idle' ? 'paused' : status}
        onPress={reader.togglePlay}
      />
      <Status />
      <IconButton
        kind="plain"
        icon="mic-outline"
        label={t.mushaf.reciter}
        onPress={() => reader.setState({ sheet: { kind: 'reciter' } })}
      />
      <IconButton kind="plain" icon="repeat" label={t.mushaf.repeatSettings} onPress={openRepeat} />
      {status !== 'idle' && (
        <IconButton kind="plain" color="muted" icon="close" label={t.player.stop} onPress={stopRecitation} />
      )}
    </View>
  );
}

/** With the bars hidden, only what must not be missed: a failure, or the way back to the recitation. */
function QuietFoot(): ReactNode {
  const t = useLocale();
  const reader = useReader();
  const strayed = useStrayedFrom();
  const failed = useRecitation(({ status }) => status === 'failed');
  if (failed) return <Player />;
  if (!strayed) return null;
  return (
    <Button
      kind="secondary"
      icon="locate-outline"
      label={`${t.mushaf.backToRecitation}: ${verseLabel(t, strayed)}`}
      onPress={reader.showRecitation}
      style={styles.wayBack}
    />
  );
}

export function BottomBar(): ReactElement {
  const bars = useReaderState((state) => state.bars);
  const oneRow = useWindowDimensions().width >= ONE_ROW_FROM;
  if (!bars) {
    return (
      <View style={styles.bar}>
        <QuietFoot />
      </View>
    );
  }
  return (
    <View style={[styles.bar, oneRow && styles.oneRow]}>
      <View style={oneRow && styles.half}>
        <Scrubber />
      </View>
      <View style={oneRow && styles.half}>
        <Player />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: Size.content + 4 * Space.xxl,
    paddingHorizontal: Space.sm,
    paddingBottom: Space.sm,
  },
  oneRow: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  half: { flex: 1 },
  player: { flexDirection: 'row', alignItems: 'center', padding: Space.xs, borderRadius: Radius.hero + 2 },
  status: { flex: 1, justifyContent: 'center', minHeight: Size.touch, paddingHorizontal: Space.sm },
  wayBack: { alignSelf: 'center' },
});
