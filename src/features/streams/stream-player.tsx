import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/appearance';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { Radius, Space } from '@/constants/tokens';
import { PlayButton } from '@/features/player/play-button';
import { useLocale } from '@/locales';
import { SKIP_SECONDS } from '@/platform/audio/stream';

import { seekStream, toggleStream } from './engine';
import { clockTime, statusLabel, streamSource, streamTitle } from './labels';
import { useStream } from './state';

function Timeline(): ReactElement {
  const t = useLocale();
  const position = useStream((state) => Math.floor(state.position));
  const duration = useStream((state) => Math.floor(state.duration));
  const [dragged, setDragged] = useState<number | null>(null);
  return (
    <View>
      <Slider
        label={t.media.position}
        value={position}
        min={0}
        max={duration}
        step={SKIP_SECONDS}
        onPreview={setDragged}
        onChange={seekStream}
      />
      <View style={styles.times}>
        <Text testID="stream-position" variant="small" color="muted" style={styles.time}>
          {clockTime(t, dragged ?? position)}
        </Text>
        <Text testID="stream-duration" variant="small" color="muted" style={styles.time}>
          {duration > 0 ? clockTime(t, duration) : ''}
        </Text>
      </View>
    </View>
  );
}

function SkipButton({ by }: { by: number }): ReactElement {
  const { media } = useLocale();
  return (
    <IconButton
      icon={by < 0 ? 'play-back' : 'play-forward'}
      label={by < 0 ? media.rewind(-by) : media.forward(by)}
      onPress={() => seekStream(useStream.getState().position + by)}
    />
  );
}

/** The full player's body for a lecture or a station. */
export function StreamPlayer(): ReactNode {
  const colors = useColors();
  const t = useLocale();
  const stream = useStream((state) => state.stream);
  const status = useStream((state) => state.status);
  if (!stream) return null;
  const failed = status === 'failed';
  return (
    <View testID="stream-player" style={styles.player}>
      <View style={[styles.cover, { backgroundColor: colors.card, borderColor: colors.ringTrack }]}>
        <Icon name={stream.live ? 'radio-outline' : 'mic-outline'} size={64} />
      </View>
      <View style={styles.words}>
        <Text variant="subheading" role="heading" centered>
          {streamTitle(t, stream)}
        </Text>
        <Text color="muted" centered>
          {streamSource(t, stream)}
        </Text>
      </View>
      {!stream.live && <Timeline />}
      <View style={styles.controls}>
        {!stream.live && <SkipButton by={-SKIP_SECONDS} />}
        <PlayButton status={status} onPress={toggleStream} />
        {!stream.live && <SkipButton by={SKIP_SECONDS} />}
      </View>
      <View aria-live="polite" style={styles.words}>
        <Text testID="stream-status" variant="label" color={failed ? 'danger' : 'muted'} centered>
          {statusLabel(t, stream, status)}
        </Text>
        {failed && (
          <Text variant="small" color="muted" centered>
            {t.media.unavailableHint}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: Space.lg },
  cover: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 176,
    height: 176,
    borderWidth: 6,
    borderRadius: Radius.pill,
  },
  words: { gap: Space.xs },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  time: { fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: Space.xl },
});
