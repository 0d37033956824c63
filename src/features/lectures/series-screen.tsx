import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BadLink, ContentAbsent } from '@/components/empty-state';
import { Loaded, useLoaded } from '@/components/loaded';
import { ListScreen } from '@/components/screen';
import type { PlayStatus } from '@/features/player/now-playing';
import { playStream, toggleStream } from '@/features/streams/engine';
import { clockTime } from '@/features/streams/labels';
import { useListened, type Stream } from '@/features/streams/state';
import { StreamRow } from '@/features/streams/stream-row';
import { useLocale } from '@/locales';

import { loadSeries } from './queries';

function LectureRow({ lecture }: { lecture: Stream }): ReactElement {
  const t = useLocale();
  const listened = useListened((all) => all[lecture.id]);
  const detail = (): string | undefined => {
    if (listened?.finished) return t.media.finished;
    if (listened?.position) return t.media.resumeAt(clockTime(t, listened.position));
    return lecture.duration > 0 ? clockTime(t, lecture.duration) : undefined;
  };
  const open = (status: PlayStatus | null): void => {
    if (status === null) playStream(lecture);
    else if (status === 'paused' || status === 'failed') toggleStream();
    router.navigate('/player');
  };
  return (
    <StreamRow
      stream={lecture}
      icon={listened?.finished ? 'checkmark' : 'mic-outline'}
      detail={detail()}
      onPress={open}
    />
  );
}

export function SeriesScreen({ id }: { id: string }): ReactElement {
  const t = useLocale();
  const loaded = useLoaded(loadSeries, id);
  const series = loaded.data?.series;
  const allSeries = { label: t.media.allSeries, onPress: () => router.replace('/lectures') };
  return (
    <ListScreen
      title={series?.title[t.language]}
      subtitle={series?.speaker[t.language]}
      list={{
        data: loaded.data?.lectures ?? [],
        keyExtractor: (lecture) => lecture.id,
        renderItem: ({ item }) => <LectureRow lecture={item} />,
        ListEmptyComponent: (
          <Loaded value={loaded}>
            {(found) =>
              found ? <ContentAbsent /> : <BadLink hint={t.media.noSuchSeries} action={allSeries} />
            }
          </Loaded>
        ),
      }}
    />
  );
}
