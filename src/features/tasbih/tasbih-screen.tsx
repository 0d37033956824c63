import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { Screen } from '@/components/screen';
import { Button, IconButton } from '@/components/ui/button';
import { ChipRow } from '@/components/ui/chip-row';
import { Segments } from '@/components/ui/chips';
import { Space } from '@/constants/tokens';
import { parseWholeNumber } from '@/lib/digits';
import { useLocale } from '@/locales';

import { MAX_PHRASE_LENGTH, TARGET } from './counter';
import { CountersSheet } from './counters-sheet';
import { EntrySheet } from './entry-sheet';
import { phraseName } from './phrases';
import {
  addPhrase,
  choosePhrase,
  resetCounter,
  setTarget,
  useCounterField,
  useCurrentPhrase,
  usePhrases,
} from './store';
import { TapArea } from './tap-area';

function PhraseChips({ current }: { current: string }): ReactElement {
  const t = useLocale();
  const choices = usePhrases().map((phrase) => ({
    value: phrase.key,
    label: phraseName(t, phrase),
  }));
  return <ChipRow label={t.tasbih.phrase} choices={choices} value={current} onChange={choosePhrase} />;
}

export function TasbihScreen(): ReactElement {
  const t = useLocale();
  const phrase = useCurrentPhrase();
  const target = useCounterField(phrase.key, 'target');
  const [sheet, setSheet] = useState<'target' | 'phrase' | 'counters' | 'reset' | null>(null);
  const [draft, setDraft] = useState('');
  const close = (): void => setSheet(null);

  const preset = TARGET.presets.find((value) => value === target) ?? null;
  const targets = [
    ...TARGET.presets.map((value) => ({ value, label: t.n(value) })),
    { value: null, label: preset ? t.tasbih.custom : `${t.tasbih.custom}: ${t.n(target)}` },
  ];
  const range = t.common.wholeNumberFrom(TARGET.min, TARGET.max);
  const saveTarget = (text: string): string | null => {
    const value = parseWholeNumber(text, TARGET.min, TARGET.max);
    if (value === null) return range;
    setTarget(phrase.key, value);
    return null;
  };
  const savePhrase = (text: string): string | null => {
    const fault = addPhrase(text);
    return (
      fault && { empty: t.tasbih.phraseEmpty, tooLong: t.tasbih.phraseTooLong(MAX_PHRASE_LENGTH) }[fault]
    );
  };
  const closePhrase = (typed: string): void => {
    setDraft(typed);
    close();
  };

  return (
    <Screen tab title={t.common.tabs.tasbih} subtitle={t.tasbih.tapToCount}>
      <PhraseChips current={phrase.key} />
      <TapArea phrase={phrase} />
      <View style={styles.targets}>
        <Segments
          label={t.tasbih.target}
          choices={targets}
          value={preset}
          onChange={(value) => (value ? setTarget(phrase.key, value) : setSheet('target'))}
        />
      </View>
      <View style={styles.row}>
        <IconButton icon="add" label={t.tasbih.ownPhrase} onPress={() => setSheet('phrase')} />
        <Button
          kind="quiet"
          label={t.tasbih.counters}
          onPress={() => setSheet('counters')}
          style={styles.counters}
        />
        <IconButton icon="refresh" label={t.tasbih.reset} onPress={() => setSheet('reset')} />
      </View>

      {sheet === 'target' && (
        <EntrySheet
          title={t.tasbih.customTarget}
          label={t.tasbih.target}
          hint={range}
          inputMode="numeric"
          save={saveTarget}
          onClose={close}
        />
      )}
      {sheet === 'phrase' && (
        <EntrySheet
          title={t.tasbih.ownPhrase}
          label={t.tasbih.phrase}
          draft={draft}
          save={savePhrase}
          onClose={closePhrase}
        />
      )}
      {sheet === 'counters' && <CountersSheet onClose={close} />}
      {sheet === 'reset' && (
        <ConfirmSheet
          {...t.tasbih.confirmReset}
          confirmLabel={t.tasbih.reset}
          onConfirm={() => resetCounter(phrase.key)}
          onClose={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: Space.sm },
  targets: { alignSelf: 'center', maxWidth: '100%' },
  counters: { flexShrink: 1 },
});
