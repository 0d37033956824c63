import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/components/appearance';
import { NavRow } from '@/components/nav-row';
import { Icon, type IconName } from '@/components/ui/icon';
import type { PlayStatus } from '@/features/player/now-playing';
import { useLocale } from '@/locales';

import { statusLabel, streamTitle } from './labels';
import { useStreamStatus, type Stream } from './state';

function StatusMark({ status }: { status: PlayStatus | null }): ReactElement {
  const colors = useColors();
  if (status === 'buffering') return <ActivityIndicator aria-hidden color={colors.accent} />;
  if (status === 'failed') return <Icon name="refresh" color="danger" />;
  return <Icon name={status === 'playing' ? 'volume-high' : 'play'} />;
}

interface Props {
  stream: Stream;
  icon: IconName;
  /** Gives way to the status while this stream is in the player. */
  detail?: string;
  /** Gets the status, which is null unless this stream is in the player. */
  onPress: (status: PlayStatus | null) => void;
}

export function StreamRow({ stream, icon, detail, onPress }: Props): ReactElement {
  const t = useLocale();
  const status = useStreamStatus(stream.id);
  return (
    <NavRow
      testID={`stream-${stream.id}`}
      icon={icon}
      title={streamTitle(t, stream)}
      detail={status && status !== 'paused' ? statusLabel(t, stream, status) : detail}
      fill={status ? 'selected' : 'card'}
      end={<StatusMark status={status} />}
      onPress={() => onPress(status)}
    />
  );
}
