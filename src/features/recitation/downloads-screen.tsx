import { useEffect, useState, type ReactElement } from 'react';

import { NavRow } from '@/components/nav-row';
import { ListScreen } from '@/components/screen';
import { Segments } from '@/components/ui/chips';
import { SearchField } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { sequence } from '@/lib/numbers';
import { partCount } from '@/lib/quran';
import { useLocale } from '@/locales';

import { DOWNLOAD_DIVISIONS, portionKey, type Portion } from './chosen-downloads';
import { prepareRecitation } from './controls';
import { PortionRow } from './portion-row';
import { useReciter } from './preferences';
import { ReciterSheet } from './reciter-sheet';
import { surahsMatching } from './surah-filter';
import { useAudioUsage } from './use-audio-usage';

export function RecitationDownloadsScreen(): ReactElement {
  const t = useLocale();
  const { downloads } = t.recitation;
  const reciter = useReciter();
  const usage = useAudioUsage();
  const [division, setDivision] = useState<Portion['division']>('surah');
  const [filter, setFilter] = useState('');
  const [choosing, setChoosing] = useState(false);
  useEffect(prepareRecitation, []);

  const numbers =
    division === 'surah'
      ? surahsMatching(filter).map(({ number }) => number)
      : sequence(1, partCount(division));
  const header = (
    <>
      <NavRow
        fill="selected"
        icon="mic-outline"
        title={reciter.name[t.language]}
        detail={t.recitation.reciter}
        onPress={() => setChoosing(true)}
      />
      <Segments
        label={downloads.kind}
        choices={DOWNLOAD_DIVISIONS.map((value) => ({ value, label: downloads[value] }))}
        value={division}
        onChange={setDivision}
      />
      {division === 'surah' && (
        <SearchField label={t.recitation.findSurah} value={filter} onChangeText={setFilter} />
      )}
      {choosing && <ReciterSheet offerDownloads={false} onClose={() => setChoosing(false)} />}
    </>
  );
  return (
    <ListScreen<Portion>
      title={downloads.title}
      subtitle={downloads.subtitle}
      header={header}
      list={{
        data: numbers.map((number) => ({ reciter, division, number })),
        keyExtractor: portionKey,
        renderItem: ({ item }) => <PortionRow portion={item} bytes={usage?.bytesOf(item)} />,
        ListEmptyComponent: (
          <Text color="muted" centered>
            {t.common.noMatches}
          </Text>
        ),
      }}
    />
  );
}
