import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLoaded } from '@/components/loaded';
import { ArabicText } from '@/components/ui/text';
import { Script } from '@/constants/tokens';
import { loadVerses } from '@/features/quran/verse-text';
import type { Verse } from '@/lib/quran';

import { openingWords } from './opening-words';

const SIZE = 18;
/** About a line of a row on a narrow phone. */
const LETTERS = 19;

/** A verse's first words. Their line is kept while they load, so that rows do not move. */
export function VerseOpening({ verse }: { verse: Verse }): ReactElement {
  const text = useLoaded(loadVerses, { from: verse, to: verse }).data?.[0]?.text;
  return (
    <ArabicText script="quran" size={SIZE} style={styles.line}>
      {text && openingWords(text, LETTERS)}
    </ArabicText>
  );
}

const styles = StyleSheet.create({ line: { minHeight: SIZE * Script.quran.leading } });
