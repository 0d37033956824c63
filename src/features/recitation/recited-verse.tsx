import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text as NativeText, type ScrollViewInstance } from 'react-native';

import { useColors, useReducedMotion } from '@/components/appearance';
import { useLoaded } from '@/components/loaded';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ArabicText } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { loadVerses } from '@/features/quran/verse-text';
import type { Verse } from '@/lib/quran';
import { verseMarker, verseWords } from '@/lib/verse-cells';
import { useLocale } from '@/locales';

import { isVeiled, uncover, useRecitation } from './state';

const VIEW_HEIGHT = 196;

function VerseWords({ verse, text }: { verse: Verse; text: string }): ReactElement {
  const colors = useColors();
  const still = useReducedMotion();
  const marked = useRecitation(({ shaded, words }) => (shaded === verse ? words : null));
  const scroller = useRef<ScrollViewInstance>(null);
  const [height, setHeight] = useState(0);
  const words = verseWords(text);
  const { first, end } = marked ?? { first: 0, end: 0 };

  // Words spread evenly enough over the lines to keep the marked one near the middle of a long verse.
  const offset = marked && Math.max(0, (height * first) / words.length - VIEW_HEIGHT / 2);
  useEffect(() => {
    if (offset !== null) scroller.current?.scrollTo({ y: offset, animated: !still });
  }, [offset, still]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      nestedScrollEnabled
      contentContainerStyle={styles.content}
      onContentSizeChange={(_width, next) => setHeight(next)}
    >
      <ArabicText script="quran" centered testID="player-verse">
        {words.slice(0, first).map((word) => `${word} `)}
        <NativeText testID="player-word" style={{ backgroundColor: colors.recited }}>
          {words.slice(first, end).join(' ')}
        </NativeText>
        {words.slice(end).map((word) => ` ${word}`)}
        {`\u00A0${verseMarker(verse.ayah)}`}
      </ArabicText>
    </ScrollView>
  );
}

/** The verse with its recited word. The card keeps one height, so the buttons below stay under the thumb. */
export function RecitedVerse({ verse }: { verse: Verse }): ReactElement {
  const t = useLocale();
  const text = useLoaded(loadVerses, { from: verse, to: verse }).data?.[0]?.text;
  const veiled = useRecitation((state) => isVeiled(state, verse));
  return (
    <Card style={styles.card}>
      {veiled ? (
        <Button
          kind="secondary"
          icon="eye-outline"
          label={t.recitation.player.uncover}
          onPress={() => uncover(verse)}
        />
      ) : (
        text && <VerseWords key={verse.key} verse={verse} text={text} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: VIEW_HEIGHT + 2 * Space.md, justifyContent: 'center' },
  content: { flexGrow: 1, justifyContent: 'center' },
});
