import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { playStream, toggleStream } from '@/features/streams/engine';
import { StreamRow } from '@/features/streams/stream-row';
import { useLocale } from '@/locales';

import { STATIONS } from './stations';

export function RadioScreen(): ReactElement {
  const t = useLocale();
  return (
    <Screen title={t.media.radio} subtitle={t.media.streamed}>
      <Section>
        {STATIONS.map((station) => (
          <StreamRow
            key={station.id}
            stream={station}
            icon="radio-outline"
            detail={t.media.live}
            onPress={(status) => (status === null ? playStream(station) : toggleStream())}
          />
        ))}
      </Section>
    </Screen>
  );
}
