import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useLoaded } from '@/components/loaded';
import { verseLabel } from '@/features/quran/labels';
import { loadVerses, type VerseText } from '@/features/quran/verse-text';
import { isVeiled, uncover, useRecitation } from '@/features/recitation/state';
import { partRange } from '@/lib/quran';
import { useLocale } from '@/locales';

import { useReaderPreferences } from './preferences';
import { pagesInView, useReader, useReaderState } from './reader';

function SpokenVerse({ verse, text, translation }: VerseText): ReactElement {
  const t = useLocale();
  const reader = useReader();
  const veiled = useRecitation((state) => isVeiled(state, verse));
  const translated = useReaderPreferences(({ view }) => view === 'translation');
  const words = veiled ? t.mushaf.veiled : translated ? `${text} ${translation}` : text;
  const marked = { from: verse, to: verse };
  const activate = (): void =>
    veiled ? uncover(verse) : reader.setState({ marked, sheet: { kind: 'verse' } });
  return (
    <Pressable
      role="button"
      aria-label={`${verseLabel(t, verse)}: ${words}`}
      accessibilityActions={[
        { name: 'activate' },
        { name: 'next', label: t.mushaf.nextPage },
        { name: 'previous', label: t.mushaf.previousPage },
      ]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        if (actionName === 'activate') activate();
        else reader.turn(actionName === 'next' ? 1 : -1);
      }}
      onAccessibilityTap={activate}
      onPress={activate}
      // The mark on the page shows where the keyboard's focus is.
      onFocus={() => reader.setState({ marked })}
      style={styles.verse}
    />
  );
}

function SpokenVerses({ page }: { page: number }): ReactNode {
  const { data } = useLoaded(loadVersesOn, page);
  return data?.map((verse) => <SpokenVerse key={verse.verse.id} {...verse} />);
}

function loadVersesOn(page: number): Promise<VerseText[]> {
  return loadVerses(partRange('page', page));
}

/** The verses in view for screen readers and keyboards, whether the page is an image or text. It draws nothing. */
export function SpokenPage(): ReactElement {
  const page = useReaderState((state) => state.page);
  const perLeaf = useReaderState((state) => state.perLeaf);
  return (
    <View style={StyleSheet.absoluteFill}>
      {pagesInView({ page, perLeaf }).map((number) => (
        <SpokenVerses key={number} page={number} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ verse: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' } });
