import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { rangeLabel, surahName } from '@/features/quran/labels';
import { partRange, surahByNumber } from '@/lib/quran';
import { useLocale, type Locale } from '@/locales';

import { portionKey, useChosenDownloads, type Portion } from './chosen-downloads';
import { playFrom } from './controls';
import { downloadPortion, removePortion, useTransfers, type Transfer } from './downloader';

function nameOf(t: Locale, { division, number }: Portion): string {
  return division === 'juz' ? t.quran.juz(number) : surahName(t, number);
}

function contentsOf(t: Locale, { division, number }: Portion): string {
  return division === 'juz'
    ? rangeLabel(t, partRange('juz', number))
    : t.quran.verses(surahByNumber(number).verseCount);
}

function transferLabel(t: Locale, transfer: Transfer): string {
  if (transfer.state === 'failed') return t.common.downloadFault[transfer.fault];
  return transfer.state === 'running' ? t.common.percent(transfer.fraction) : t.recitation.downloads.waiting;
}

interface Props {
  portion: Portion;
  /** What its files take, once that is known. */
  bytes?: number;
  /** In a list that mixes reciters. */
  namesReciter?: boolean;
}

export function PortionRow({ portion, bytes, namesReciter }: Props): ReactElement {
  const t = useLocale();
  const { downloads } = t.recitation;
  const key = portionKey(portion);
  const chosen = useChosenDownloads((all) => all[key]);
  const transfer = useTransfers((all) => all[key]);
  const [confirming, setConfirming] = useState(false);

  const name = nameOf(t, portion);
  const failed = transfer?.state === 'failed';
  const busy = transfer && !failed;
  const kept = chosen?.complete
    ? downloads.ready(bytes ? t.common.megabytes(bytes) : null)
    : downloads.unfinished;
  const detail = transfer ? transferLabel(t, transfer) : chosen ? kept : contentsOf(t, portion);
  const remove = (): void => void removePortion(portion);
  return (
    <Card testID={`portion-${key}`} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text>
            {portion.division === 'surah' && !namesReciter ? `${t.n(portion.number)}. ${name}` : name}
          </Text>
          {namesReciter && <Text variant="small">{portion.reciter.name[t.language]}</Text>}
          <Text variant="small" color={failed ? 'danger' : 'muted'} role={failed ? 'alert' : undefined}>
            {detail}
          </Text>
        </View>
        {chosen?.complete && !namesReciter && (
          <IconButton
            kind="secondary"
            icon="play"
            label={downloads.play(name)}
            onPress={() => playFrom(partRange(portion.division, portion.number).from)}
          />
        )}
        {!busy && !chosen?.complete && (
          <IconButton
            kind="secondary"
            icon={chosen ? 'refresh' : 'download-outline'}
            label={(chosen ? downloads.resume : downloads.start)(name)}
            onPress={() => void downloadPortion(portion)}
          />
        )}
        {busy && <IconButton kind="secondary" icon="close" label={downloads.cancel(name)} onPress={remove} />}
        {!busy && chosen && (
          <IconButton
            kind="danger"
            icon="trash-outline"
            label={downloads.remove(name)}
            onPress={() => setConfirming(true)}
          />
        )}
      </View>
      {transfer?.state === 'running' && <ProgressBar label={name} fraction={transfer.fraction} />}
      {confirming && (
        <ConfirmSheet
          title={downloads.remove(name)}
          message={downloads.removeWarning}
          confirmLabel={t.common.delete}
          onConfirm={remove}
          onClose={() => setConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: Space.sm, paddingVertical: Space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  words: { flex: 1 },
});
