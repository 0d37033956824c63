import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Loaded, useLoaded } from '@/components/loaded';
import { NavRow } from '@/components/nav-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { useLocale } from '@/locales';

import { loadAllSeries, type Series } from './queries';

function SeriesRow({ id, title, speaker, size }: Series): ReactElement {
  const t = useLocale();
  const contents = size > 0 ? t.media.recordings(size) : t.common.contentAbsent.title;
  return (
    <NavRow
      icon="mic-outline"
      title={title[t.language]}
      detail={`${speaker[t.language]}\n${contents}`}
      onPress={() => router.push(`/lectures/series?id=${id}`)}
    />
  );
}

export function LecturesScreen(): ReactElement {
  const t = useLocale();
  return (
    <Screen title={t.media.lectures} subtitle={t.media.streamed}>
      <Section>
        <Loaded value={useLoaded(loadAllSeries)}>
          {(all) => all.map((series) => <SeriesRow key={series.id} {...series} />)}
        </Loaded>
      </Section>
    </Screen>
  );
}
