import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/appearance';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CardShadow } from '@/constants/colors';
import { Radius, Size, Space } from '@/constants/tokens';
import { useLocale } from '@/locales';

import { useNowPlaying } from './now-playing';
import { PlayButton } from './play-button';

export function MiniPlayer(): ReactNode {
  const colors = useColors();
  const t = useLocale();
  const current = useNowPlaying((state) => state.current);
  if (!current) return null;
  const { owner, status, title } = current;
  const subtitle = status === 'buffering' ? t.player.buffering : current.subtitle;
  const failed = status === 'failed';
  return (
    <View testID="mini-player" style={[styles.pill, { backgroundColor: colors.selected }]}>
      {owner.previous && (
        <IconButton
          kind="plain"
          icon="play-skip-back"
          label={t.player.previous}
          onPress={() => owner.previous?.()}
        />
      )}
      <PlayButton status={status} onPress={() => owner.toggle()} />
      <Touchable
        label={`${t.player.open}: ${title}, ${subtitle}`}
        onPress={() => router.navigate('/player')}
        style={styles.words}
      >
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color={failed ? 'danger' : 'muted'} numberOfLines={failed ? 2 : 1}>
          {subtitle}
        </Text>
      </Touchable>
      {owner.next && (
        <IconButton
          kind="plain"
          icon="play-skip-forward"
          label={t.player.next}
          onPress={() => owner.next?.()}
        />
      )}
      <IconButton
        kind="plain"
        color="muted"
        icon="close"
        label={t.player.stop}
        onPress={() => owner.stop()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: Space.sm,
    padding: Space.xs,
    borderRadius: Radius.pill,
    boxShadow: CardShadow,
  },
  words: { flex: 1, justifyContent: 'center', minHeight: Size.touch, paddingHorizontal: Space.sm },
});
