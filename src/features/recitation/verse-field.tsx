import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/appearance';
import { ChoiceList } from '@/components/ui/choice-list';
import { Field, SearchField } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Radius, Size, Space } from '@/constants/tokens';
import { surahName } from '@/features/quran/labels';
import { parseWholeNumber } from '@/lib/digits';
import { surahByNumber, verseAt, type Verse } from '@/lib/quran';
import { useLocale } from '@/locales';

import { surahsMatching } from './surah-filter';

/** A verse as the form holds it, with its number as typed. */
export interface VerseDraft {
  surah: number;
  ayah: string;
}

export function verseOfDraft({ surah, ayah }: VerseDraft): Verse | null {
  return verseAt(surah, parseWholeNumber(ayah, 1, Infinity) ?? 0);
}

interface Props {
  labels: { surah: string; verse: string };
  value: VerseDraft;
  onChange: (value: VerseDraft) => void;
  onPickSurah: () => void;
  testID: string;
}

export function VerseField({ labels, value, onChange, onPickSurah, testID }: Props): ReactElement {
  const t = useLocale();
  const colors = useColors();
  const name = surahName(t, value.surah);
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={[styles.field, styles.fill]}>
          <Text variant="label" color="muted">
            {labels.surah}
          </Text>
          <Touchable
            label={`${labels.surah}: ${name}`}
            onPress={onPickSurah}
            style={[styles.surah, { backgroundColor: colors.card, borderColor: colors.divider }]}
          >
            <Text style={styles.fill}>{name}</Text>
            <Icon name="chevron-down" size={18} color="muted" />
          </Touchable>
        </View>
        <View style={styles.number}>
          <Field
            label={labels.verse}
            testID={testID}
            inputMode="numeric"
            selectTextOnFocus
            maxLength={8}
            value={value.ayah}
            onChangeText={(ayah) => onChange({ ...value, ayah })}
          />
        </View>
      </View>
      {!verseOfDraft(value) && (
        <Text variant="small" color="danger" role="alert">
          {t.common.wholeNumberFrom(1, surahByNumber(value.surah).verseCount)}
        </Text>
      )}
    </View>
  );
}

export function SurahPicker({
  value,
  onChange,
}: {
  value: number;
  onChange: (surah: number) => void;
}): ReactElement {
  const t = useLocale();
  const [filter, setFilter] = useState('');
  const choices = surahsMatching(filter).map(({ number, name }) => ({
    value: number,
    label: `${t.n(number)}. ${name[t.language]}`,
  }));
  return (
    <>
      <SearchField label={t.recitation.findSurah} value={filter} onChangeText={setFilter} />
      <ChoiceList label={t.recitation.findSurah} choices={choices} value={value} onChange={onChange} />
      {choices.length === 0 && (
        <Text color="muted" centered>
          {t.common.noMatches}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  field: { gap: Space.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: Space.sm },
  number: { width: 104 },
  surah: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: Size.touch,
    paddingHorizontal: Space.md,
    borderRadius: Radius.badge,
    borderWidth: 1,
  },
});
