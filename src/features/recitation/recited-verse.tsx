import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text as NativeText } from 'react-native';

import { useColors } from '@/components/appearance';
import { useLoaded } from '@/components/loaded';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ArabicText } from '@/components/ui/text';
import { loadVerses, verseMarker } from '@/features/quran/verse-text';
import type { Verse } from '@/lib/quran';
import { useLocale } from '@/locales';

import { isVeiled, uncover, useRecitation } from './state';
import { wordsOf } from './words';

function VerseWords({ verse, text }: { verse: Verse; text: string }): ReactElement {
  const colors = useColors();
  const marked = useRecitation(({ shaded, words }) => (shaded === verse ? words : null));
  const words = wordsOf(text);
  const { first, end } = marked ?? { first: 0, end: 0 };
  return (
    <ArabicText script="quran" centered testID="player-verse">
      {words.slice(0, first).map((word) => `${word} `)}
      <NativeText testID="player-word" style={{ backgroundColor: colors.recited }}>
        {words.slice(first, end).join(' ')}
      </NativeText>
      {words.slice(end).map((word) => ` ${word}`)}
      {`\u00A0${verseMarker(verse)}`}
    </ArabicText>
  );
}

/** The verse with its recited word. The card keeps one height, so the buttons below stay under the thumb. */
export function RecitedVerse({ verse }: { verse: Verse }): ReactElement {
  const t = useLocale();
  const text = useLoaded(loadVerses, { from: verse, to: verse }).data?.[0]?.text;
  const veiled = useRecitation((state) => isVeiled(state, verse));
  return (
    <Card style={styles.card}>
      <ScrollView key={verse.key} tabIndex={0} nestedScrollEnabled contentContainerStyle={styles.content}>
        {veiled ? (
          <Button
            kind="secondary"
            icon="eye-outline"
            label={t.recitation.player.uncover}
            onPress={() => uncover(verse)}
          />
        ) : (
          text && <VerseWords verse={verse} text={text} />
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: 228 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
