import { createURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { share } from '@/components/share';
import { Button, IconButton } from '@/components/ui/button';
import { Segments } from '@/components/ui/chips';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { rangeLabel } from '@/features/quran/labels';
import { partOf, partRange, surahByNumber, type Verse, type VerseRange } from '@/lib/quran';
import { useLocale } from '@/locales';

import { startDrill, stopRecitation } from './controls';
import { drillOptionsSchema, type Drill } from './drill';
import { drillHref } from './drill-link';
import { DrillOptionsForm } from './drill-options-form';
import { usePreferences } from './preferences';
import { useRecitation } from './state';
import { SurahPicker, VerseField, verseOfDraft, type VerseDraft } from './verse-field';

const SPANS = ['verse', 'page', 'surah', 'quarter'] as const;
const ENDS = ['from', 'to'] as const;

function spanAround(span: (typeof SPANS)[number], verse: Verse): VerseRange {
  return span === 'verse' ? { from: verse, to: verse } : partRange(span, partOf(span, verse));
}

interface Props {
  /** The range to offer. "This verse", "this page" and so on are those of its first verse. */
  range: VerseRange;
  onClose: () => void;
}

export function RepeatSheet({ range, onClose }: Props): ReactElement {
  const t = useLocale();
  const { repeat } = t.recitation;
  const running = useRecitation((state) => state.drill);
  const remembered = usePreferences((state) => state.repeat);
  const draftOf = ({ from, to }: VerseRange): Record<keyof VerseRange, VerseDraft> => ({
    from: { surah: from.surah, ayah: t.n(from.ayah) },
    to: { surah: to.surah, ayah: t.n(to.ayah) },
  });
  // The recitation may move on, and `range` with it, while the sheet is open.
  const [anchor] = useState(range.from);
  const [draft, setDraft] = useState(() => draftOf(range));
  const [options, setOptions] = useState(() => drillOptionsSchema.parse(running ?? remembered));
  const [picking, setPicking] = useState<keyof VerseRange | null>(null);

  const from = verseOfDraft(draft.from);
  const to = verseOfDraft(draft.to);
  const drill: Drill | null = from && to && from.id <= to.id ? { ...options, from, to } : null;

  if (picking) {
    const pick = (surah: number): void => {
      const ayah = t.n(picking === 'from' ? 1 : surahByNumber(surah).verseCount);
      if (surah !== draft[picking].surah) setDraft({ ...draft, [picking]: { surah, ayah } });
      setPicking(null);
    };
    return (
      <Sheet title={repeat[picking].surah} onClose={() => setPicking(null)}>
        <SurahPicker value={draft[picking].surah} onChange={pick} />
      </Sheet>
    );
  }

  const save = (): void => {
    if (!drill) return;
    usePreferences.update({ repeat: options });
    startDrill(drill);
    onClose();
  };
  const shareLink = (): void => {
    if (drill) share(`${rangeLabel(t, drill)}\n${createURL(drillHref(drill))}`);
  };
  const end = (): void => {
    stopRecitation();
    onClose();
  };
  const footer = (
    <>
      {from && to && !drill && (
        <Text variant="small" color="danger" role="alert" centered>
          {repeat.backwards}
        </Text>
      )}
      <View style={styles.actions}>
        <Button
          testID="repeat-save"
          icon="play"
          label={repeat.save}
          disabled={!drill}
          onPress={save}
          style={styles.fill}
        />
        <IconButton
          kind="secondary"
          icon="share-outline"
          label={repeat.share}
          disabled={!drill}
          onPress={shareLink}
        />
        {running && <IconButton kind="danger" icon="stop" label={repeat.end} onPress={end} />}
      </View>
    </>
  );
  return (
    <Sheet title={repeat.title} onClose={onClose} footer={footer} testID="repeat-sheet">
      <Segments
        label={repeat.range}
        choices={SPANS.map((span) => ({ value: span, label: repeat.spans[span] }))}
        value={SPANS.find(
          (span) => spanAround(span, anchor).from === from && spanAround(span, anchor).to === to,
        )}
        onChange={(span) => setDraft(draftOf(spanAround(span, anchor)))}
      />
      {ENDS.map((side) => (
        <VerseField
          key={side}
          testID={`repeat-${side}`}
          labels={repeat[side]}
          value={draft[side]}
          onChange={(value) => setDraft({ ...draft, [side]: value })}
          onPickSurah={() => setPicking(side)}
        />
      ))}
      <DrillOptionsForm value={options} onChange={setOptions} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
});
