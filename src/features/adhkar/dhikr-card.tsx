import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useColors } from '@/components/appearance';
import { share } from '@/components/share';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ArabicText, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Radius, Size, Space, Type } from '@/constants/tokens';
import { FavoriteButton } from '@/features/favorites/favorite-button';
import { useShowTranslation } from '@/features/settings/store';
import { useLocale } from '@/locales';

import { DhikrText } from './dhikr-text';
import { remainingOf, useProgress } from './progress';
import type { Dhikr } from './queries';
import { referenceText, shareText, versesLabel } from './wording';

/** References run to several lines, so they show two until tapped. */
function Source({ dhikr }: { dhikr: Dhikr }): ReactElement {
  const t = useLocale();
  const [open, setOpen] = useState(false);
  const verses = versesLabel(t, dhikr);
  const reference = referenceText(t, dhikr);
  const look = { color: 'muted', numberOfLines: open ? undefined : 2 } as const;
  return (
    <View style={styles.source}>
      {verses ? (
        <Text variant="label" color="muted">
          {verses}
        </Text>
      ) : null}
      {reference ? (
        <Touchable
          label={reference}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.reference}
        >
          {reference === dhikr.reference.en ? (
            <Text variant="small" {...look}>
              {reference}
            </Text>
          ) : (
            <ArabicText size={Type.small.fontSize} {...look}>
              {t.n(reference)}
            </ArabicText>
          )}
        </Touchable>
      ) : null}
    </View>
  );
}

/** It alone shows the press, so that the text stays still while it is read a hundred times. */
function Counter({
  remaining,
  repeat,
  pressed,
}: {
  remaining: number;
  repeat: number;
  pressed: boolean;
}): ReactElement {
  const t = useLocale();
  const colors = useColors();
  const done = remaining === 0;
  return (
    <View style={[styles.counter, { backgroundColor: pressed ? colors.recited : colors.selected }]}>
      {done && <Icon name="checkmark-circle" />}
      <Text testID="dhikr-remaining" variant="subheading" color={done ? 'text' : 'accent'}>
        {t.n(remaining)}
      </Text>
      <Text variant="small" color={done ? 'text' : 'muted'}>
        {t.adhkar.outOf(repeat)}
      </Text>
    </View>
  );
}

interface Props {
  dhikr: Dhikr;
  day: string;
  /** The card that a link led to. */
  marked: boolean;
  onTap: (dhikr: Dhikr) => void;
}

export function DhikrCard({ dhikr, day, marked, onTap }: Props): ReactElement {
  const t = useLocale();
  const colors = useColors();
  const translated = useShowTranslation();
  const remaining = useProgress((progress) => remainingOf(progress, dhikr, day));
  const spoken = [dhikr.text, translated && dhikr.translation, t.adhkar.remaining(remaining, dhikr.repeat)];
  return (
    <Card style={[styles.card, { borderColor: marked ? colors.gold : colors.card }]}>
      <Pressable
        testID="dhikr-card"
        role="button"
        aria-label={spoken.filter(Boolean).join('\n')}
        accessibilityHint={t.adhkar.tapToCount}
        onPress={() => onTap(dhikr)}
        style={[styles.face, remaining === 0 && styles.done]}
      >
        {({ pressed }) => (
          <>
            <DhikrText dhikr={dhikr} />
            <Counter remaining={remaining} repeat={dhikr.repeat} pressed={pressed} />
          </>
        )}
      </Pressable>
      <View style={styles.foot}>
        <Source dhikr={dhikr} />
        <FavoriteButton kind="dhikr" refId={dhikr.id} />
        <IconButton
          kind="plain"
          icon="share-outline"
          label={t.common.share}
          onPress={() => share(shareText(t, dhikr, translated))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: Radius.tappable, borderWidth: 1 },
  face: { gap: Space.md, padding: Space.lg, paddingBottom: Space.sm, userSelect: 'none' },
  // The least at which its text keeps a contrast of 4.5.
  done: { opacity: 0.6 },
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.sm,
    minHeight: Size.touch,
    borderRadius: Radius.pill,
  },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: Space.lg,
    paddingEnd: Space.md,
    paddingBottom: Space.md,
  },
  source: { flex: 1, paddingEnd: Space.sm },
  reference: { justifyContent: 'center', minHeight: Size.touch },
});
