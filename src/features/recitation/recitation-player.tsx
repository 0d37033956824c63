import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NavRow } from '@/components/nav-row';
import { Section } from '@/components/section';
import { IconButton } from '@/components/ui/button';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { PlayButton } from '@/features/player/play-button';
import { rangeLabel, verseLabel } from '@/features/quran/labels';
import { verseHref } from '@/features/quran/links';
import { useLocale } from '@/locales';

import { seekTo, skipVerse, stopRecitation, togglePlay } from './controls';
import { drillPlaceLabel } from './labels';
import { ListeningOptions } from './listening-options';
import { useReciter } from './preferences';
import { RecitedVerse } from './recited-verse';
import { ReciterSheet } from './reciter-sheet';
import { RepeatSheet } from './repeat-sheet';
import { usePlayhead, useRecitation } from './state';

function Position(): ReactElement {
  const t = useLocale();
  const { positionMs, durationMs } = usePlayhead();
  return (
    <Slider
      testID="player-position"
      label={t.recitation.player.position}
      value={positionMs}
      min={0}
      max={Math.round(durationMs)}
      step={5000}
      onChange={seekTo}
    />
  );
}

export function RecitationPlayer(): ReactNode {
  const t = useLocale();
  const status = useRecitation((state) => state.status);
  const cue = useRecitation((state) => state.cue);
  const drill = useRecitation((state) => state.drill);
  const fault = useRecitation((state) => state.fault);
  const reciter = useReciter().name[t.language];
  const [sheet, setSheet] = useState<'reciter' | 'repeat' | null>(null);
  if (status === 'idle' || !cue) return null;

  const { verse } = cue;
  const place = status === 'buffering' ? t.player.buffering : drill && drillPlaceLabel(t, drill, cue);
  const close = (): void => setSheet(null);
  return (
    <>
      <View style={styles.heading}>
        <Text variant="title" role="heading" centered>
          {verseLabel(t, verse)}
        </Text>
        <Text
          testID="player-place"
          variant="small"
          color={fault ? 'danger' : 'muted'}
          role={fault ? 'alert' : undefined}
          centered
        >
          {fault ? t.common.downloadFault[fault] : place || t.quran.page(verse.page)}
        </Text>
      </View>
      <RecitedVerse verse={verse} />
      <View>
        <Position />
        <View style={styles.transport}>
          <IconButton
            icon="book-outline"
            label={t.recitation.player.showInMushaf}
            onPress={() => router.navigate(verseHref(verse))}
          />
          <IconButton
            kind="plain"
            icon="play-skip-back"
            label={t.player.previous}
            onPress={() => skipVerse('previous')}
          />
          <View style={styles.play}>
            <PlayButton testID="player-toggle" status={status} onPress={() => togglePlay(verse)} />
          </View>
          <IconButton
            kind="plain"
            icon="play-skip-forward"
            label={t.player.next}
            onPress={() => skipVerse('next')}
          />
          <IconButton icon="stop" label={t.player.stop} onPress={stopRecitation} />
        </View>
      </View>
      <Section>
        <NavRow
          icon="mic-outline"
          title={t.recitation.reciter}
          detail={reciter}
          onPress={() => setSheet('reciter')}
        />
        <NavRow
          icon="repeat"
          title={t.recitation.repeat.title}
          detail={drill ? rangeLabel(t, drill) : t.recitation.player.noRepeat}
          onPress={() => setSheet('repeat')}
        />
      </Section>
      <ListeningOptions />
      {sheet === 'reciter' && <ReciterSheet onClose={close} />}
      {sheet === 'repeat' && <RepeatSheet range={drill ?? { from: verse, to: verse }} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: Space.xs },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: Space.md,
  },
  play: { transform: [{ scale: 1.45 }] },
});
